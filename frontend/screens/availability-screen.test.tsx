import { createSlots, DAY_NAMES } from '@pora/dev/scenarios/marks';
import { paintWeek } from '@pora/dev/scenarios/users';
import { NEXT_WEEK } from '@pora/dev/stand-ins/clocks';
import { fireEvent, screen } from '@testing-library/react-native';
import { performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { sizes } from '@/styles/tokens';
import { advanceTime, pressControl, runExternally, selectOption } from '@/test/interactions';
import { createPhone, createWorld, launchApp } from '@/test/phone';

const COLUMN_WIDTH = 50;
const HOUR_HEIGHT = 40;
const WEEK_AFTER_NEXT = '2027-01-25';

let server, anna, phone;
beforeEach(async () => {
  ({ server, anna } = await createWorld());
  await paintWeek(anna, []);
});

async function openGrid(weekStart = NEXT_WEEK) {
  phone = await launchApp(createPhone(server, anna), `/availability?week=${weekStart}`);
  const layout = { width: sizes.hourGutter + 7 * COLUMN_WIDTH, height: 14 * HOUR_HEIGHT };
  fireEvent(screen.getByTestId('week-grid'), 'layout', { nativeEvent: { layout } });
  await advanceTime();
}

function createTouch(slot) {
  const [day, hour, minute] = slot.split(/[ :]/);
  const x = (DAY_NAMES.indexOf(day) + 0.5) * COLUMN_WIDTH;
  const y = (Number(hour) + minute / 60 + 1 / 8) * HOUR_HEIGHT;
  return { x, y, absoluteX: x, absoluteY: y };
}

function dragThrough(slots, finalState = State.END) {
  const touches = slots.map(createTouch);
  const events = [
    { ...touches[0], state: State.BEGAN },
    ...touches.map((touch) => ({ ...touch, state: State.ACTIVE })),
    { ...touches.at(-1), state: finalState },
  ];
  return runExternally(() => fireGestureHandler(getByGestureTestId('paint-pan'), events));
}

const tapSlot = (slot) =>
  runExternally(() => fireGestureHandler(getByGestureTestId('paint-tap'), [createTouch(slot)]));
const listShownRanges = () =>
  screen.queryAllByLabelText(/day \d\d:\d\d–/).map(({ props }) => props['aria-label']);
const readSavedSlots = async (weekStart = NEXT_WEEK) =>
  (await anna.api.getWeek({ params: { weekStart } })).slots;

describe('painting', () => {
  test('a drag up and to the left paints a rectangle', async () => {
    await openGrid();
    await dragThrough(['Tue 10:45', 'Mon 09:00']);
    expect(listShownRanges()).toEqual([
      'Monday 09:00–11:00, Preferred',
      'Tuesday 09:00–11:00, Preferred',
    ]);
  });

  test('a drag gives one haptic tick per slot entered', async () => {
    await openGrid();
    await dragThrough(['Mon 09:00', 'Mon 09:15', 'Mon 09:15', 'Mon 09:30']);
    expect(
      Platform.select({ ios: selectionAsync, android: performAndroidHapticsAsync }),
    ).toHaveBeenCalledTimes(3);
  });

  test('shrinking the rectangle restores what was under it', async () => {
    await paintWeek(anna, ['Wed 09:00-10:00 O']);
    await openGrid();
    await dragThrough(['Mon 09:00', 'Fri 12:00', 'Mon 09:45']);
    expect(listShownRanges()).toEqual([
      'Monday 09:00–10:00, Preferred',
      'Wednesday 09:00–10:00, Possible',
    ]);
  });

  test('an interrupted drag changes nothing', async () => {
    await openGrid();
    await dragThrough(['Mon 09:00', 'Fri 12:00'], State.CANCELLED);
    expect(listShownRanges()).toEqual([]);
  });

  test('a tap sets the active mark', async () => {
    await openGrid();
    await pressControl('Possible', 'radio');
    await tapSlot('Thu 14:00');
    expect(listShownRanges()).toEqual(['Thursday 14:00–14:15, Possible']);
  });

  test('a second tap makes the slot unavailable', async () => {
    await openGrid();
    await tapSlot('Thu 14:00');
    await tapSlot('Thu 14:00');
    expect(listShownRanges()).toEqual([]);
  });

  test('a drag across the current time paints only the future', async () => {
    await openGrid('2027-01-11');
    await dragThrough(['Thu 12:00', 'Fri 13:45']);
    expect(listShownRanges()).toEqual(['Friday 13:15–14:00, Preferred']);
  });

  test('a stroke can be undone and redone', async () => {
    await openGrid();
    await dragThrough(['Mon 09:00', 'Mon 09:45']);
    await pressControl('Undo');
    expect(listShownRanges()).toEqual([]);
    await pressControl('Redo');
    expect(listShownRanges()).toEqual(['Monday 09:00–10:00, Preferred']);
  });

  test('the form marks a range without dragging', async () => {
    await openGrid();
    await pressControl('Mark a time range');
    await selectOption('Day', 'Saturday');
    await selectOption('To', '24:00');
    await pressControl('Mark');
    expect(listShownRanges()).toEqual(['Saturday 09:00–24:00, Preferred']);
  });

  test('busy time shows over the marks without changing them', async () => {
    await paintWeek(anna, ['Tue 09:00-12:00 P']);
    await anna.api.createEvent({
      body: { title: 'Dentist', kind: 'block', startAt: '2027-01-19T09:00:00Z', durationMin: 60 },
    });
    await openGrid();
    expect(listShownRanges()).toEqual([
      'Tuesday 09:00–12:00, Preferred',
      'Tuesday 10:00–11:00, Dentist',
    ]);
  });
});

describe('whole-week actions', () => {
  test('copying includes a stroke that is still inside the debounce', async () => {
    await openGrid();
    await dragThrough(['Mon 09:00', 'Mon 09:45']);
    await pressControl('Next week');
    await pressControl('Copy previous week');
    await advanceTime(800);
    expect([await readSavedSlots(), await readSavedSlots(WEEK_AFTER_NEXT)]).toEqual(
      Array(2).fill(createSlots('Mon 09:00-10:00 P')),
    );
  });

  test('copying an empty week says so', async () => {
    await openGrid();
    await pressControl('Copy previous week');
    expect(screen.getByText(/The previous week is empty/)).toBeOnTheScreen();
  });

  test('copying over marks asks first', async () => {
    await paintWeek(anna, ['Mon 09:00-10:00 P']);
    await paintWeek(anna, ['Fri 09:00-10:00 O'], WEEK_AFTER_NEXT);
    await openGrid(WEEK_AFTER_NEXT);
    await pressControl('Copy previous week');
    await pressControl('Replace');
    expect(listShownRanges()).toEqual(['Monday 09:00–10:00, Preferred']);
  });

  test('clearing can be undone', async () => {
    await paintWeek(anna, ['Mon 09:00-10:00 P']);
    await openGrid();
    await pressControl('Clear week');
    await pressControl('Clear');
    expect(listShownRanges()).toEqual([]);
    await pressControl('Undo');
    expect(listShownRanges()).toEqual(['Monday 09:00–10:00, Preferred']);
  });

  test('repeating can be undone', async () => {
    await paintWeek(anna, ['Mon 09:00-10:00 P']);
    const { slots } = await paintWeek(anna, ['Fri 09:00-10:00 O'], WEEK_AFTER_NEXT);
    await openGrid();
    await pressControl('Repeat for the next 4 weeks');
    await pressControl('Repeat');
    await pressControl('Undo');
    await advanceTime(800);
    expect(await readSavedSlots(WEEK_AFTER_NEXT)).toBe(slots);
  });

  test('repeating fills exactly the next four weeks', async () => {
    const { slots } = await paintWeek(anna, ['Mon 09:00-10:00 P']);
    await openGrid();
    await pressControl('Repeat for the next 4 weeks');
    await pressControl('Repeat');
    await advanceTime(800);
    expect(
      await Promise.all(
        [WEEK_AFTER_NEXT, '2027-02-15', '2027-02-22'].map((week) => readSavedSlots(week)),
      ),
    ).toEqual([slots, slots, createSlots()]);
  });
});

describe('saving', () => {
  test('the indicator reads "Saving…" until the server acknowledges', async () => {
    await openGrid();
    await tapSlot('Mon 09:00');
    expect(screen.getByText('Saving…')).toBeVisible();
    await advanceTime(800);
    expect(screen.getByText('Saved')).toBeVisible();
  });

  test('leaving the screen saves at once', async () => {
    await openGrid();
    await tapSlot('Mon 09:00');
    await pressControl('Home', 'tab');
    expect(await readSavedSlots()).toBe(createSlots('Mon 09:00-09:15 P'));
  });

  test("a conflict is announced and both devices' marks are kept", async () => {
    await openGrid();
    await runExternally(() => phone.isOnline.setValue(false));
    await tapSlot('Mon 09:00');
    await paintWeek(anna, ['Fri 09:00-10:00 O']);
    await runExternally(() => phone.isOnline.setValue(true));
    expect(screen.getByText('Updated from another device')).toBeOnTheScreen();
    expect(await readSavedSlots()).toBe(createSlots('Mon 09:00-09:15 P', 'Fri 09:00-10:00 O'));
  });

  test('copying from a week that was never loaded is refused', async () => {
    await openGrid();
    await runExternally(() => phone.isOnline.setValue(false));
    await pressControl('Next week');
    await pressControl('Next week');
    await pressControl('Copy previous week');
    expect(screen.getByText(/That week isn’t on this device yet/)).toBeOnTheScreen();
  });
});

describe("a week in another zone than the profile's", () => {
  const readSavedZone = async () =>
    (await anna.api.getWeek({ params: { weekStart: NEXT_WEEK } })).timeZone;
  beforeEach(async () => {
    await anna.api.updateProfile({ body: { timeZone: 'Asia/Tokyo' } });
    await openGrid();
  });

  test('is named and stays in that zone when painted', async () => {
    await tapSlot('Mon 09:00');
    await advanceTime(800);
    expect(screen.getByText('This week is in Warsaw time.')).toBeVisible();
    expect(await readSavedZone()).toBe('Europe/Warsaw');
  });

  test('moves on request', async () => {
    await pressControl('Move to my zone');
    await pressControl('Confirm');
    await advanceTime(800);
    expect(await readSavedZone()).toBe('Asia/Tokyo');
  });
});
