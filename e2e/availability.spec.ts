import { expect } from '@playwright/test';
import { createFinger, dragFinger, locateSlot, paintSlots } from '@pora/dev/browser/touch';
import { createSlots } from '@pora/dev/scenarios/marks';
import { paintWeek, signIn } from '@pora/dev/scenarios/users';
import { NEXT_WEEK } from '@pora/dev/stand-ins/clocks';
import { chooseSegment, getButton, getText, listShownRanges } from './actions.ts';
import { test } from './fixtures.ts';

const GRID_PATH = `/availability?week=${NEXT_WEEK}`;

let user;
test.beforeEach(async ({ site }) => {
  user = await signIn(site);
});

const readSavedSlots = async () =>
  (await user.api.getWeek({ params: { weekStart: NEXT_WEEK } })).slots;
const readScrollOffset = (page) =>
  page.getByTestId('week-grid').evaluate(({ scrollTop }) => scrollTop);
const expectRanges = (page, ranges) => expect.poll(() => listShownRanges(page)).toEqual(ranges);

async function openEmptyGrid(openApp, options) {
  const page = await openApp(user, GRID_PATH, options);
  await page.getByText('Drag to paint').waitFor();
  return page;
}

test('acceptance check 1: autosave', async ({ openApp }) => {
  const page = await openEmptyGrid(openApp);
  await paintSlots(page, 'Mon 09:00', 'Mon 10:45');
  await expect.poll(readSavedSlots).toBe(createSlots('Mon 09:00-11:00 P'));
  await page.reload();
  await expectRanges(page, ['Monday 09:00–11:00, Preferred']);
});

test('acceptance check 1: autosave, when the app is killed inside the 800 ms', async ({
  openApp,
}) => {
  const page = await openEmptyGrid(openApp);
  // Keeps a last-moment flush from reaching the server, so only device storage can save the stroke.
  await page.route('**/api/**', (route) => route.abort());
  await paintSlots(page, 'Mon 09:00', 'Mon 10:45');
  await page.close();
  expect(await readSavedSlots()).toBe(createSlots());

  const reopened = await page.context().newPage();
  await reopened.goto(GRID_PATH);
  await expectRanges(reopened, ['Monday 09:00–11:00, Preferred']);
  await expect.poll(readSavedSlots).toBe(createSlots('Mon 09:00-11:00 P'));
});

test('acceptance check 2: copy previous week', async ({ openApp }) => {
  const { slots } = await paintWeek(
    user,
    ['Mon-Wed 09:00-11:00 P', 'Sun 23:00-24:00 O'],
    '2027-01-11',
  );
  const page = await openApp(user, '/availability');
  await getButton(page, 'Next week').tap();
  await getButton(page, 'Copy previous week').tap();
  await expect.poll(readSavedSlots).toBe(slots);
});

test('acceptance check 3: offline queue', async ({ openApp }) => {
  const otherDevice = await openEmptyGrid(openApp);
  const page = await openEmptyGrid(openApp);
  await page.context().setOffline(true);
  await paintSlots(page, 'Thu 14:00', 'Thu 14:45');
  await expect(getText(page, 'Offline – will sync')).toBeVisible();

  await page.context().setOffline(false);
  await expect(getText(page, 'Saved')).toBeVisible();
  await expectRanges(otherDevice, ['Thursday 14:00–15:00, Preferred']);
});

test('a tap toggles one slot', async ({ openApp }) => {
  const page = await openEmptyGrid(openApp);
  const { x, y } = await locateSlot(page, 'Wed 12:15');
  await page.touchscreen.tap(x, y);
  await expectRanges(page, ['Wednesday 12:15–12:30, Preferred']);
  await page.touchscreen.tap(x, y);
  await expectRanges(page, []);
});

test('a tap right after a quick stroke is not lost', async ({ openApp }) => {
  const page = await openEmptyGrid(openApp);
  await paintSlots(page, 'Mon 08:00', 'Sun 20:00');
  await chooseSegment(page, 'Possible');
  await expect(page.getByRole('radio', { name: 'Possible' })).toBeChecked();
});

test('a mouse drag paints', async ({ openApp }) => {
  const page = await openEmptyGrid(openApp, {
    viewport: { width: 1280, height: 800 },
    isMobile: false,
    hasTouch: false,
  });
  const [from, to] = [await locateSlot(page, 'Sat 10:00'), await locateSlot(page, 'Sat 11:45')];
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 4 });
  await page.mouse.up();
  await expectRanges(page, ['Saturday 10:00–12:00, Preferred']);
});

test('a drag shows a live label, and cancelling the touch changes nothing', async ({ openApp }) => {
  const page = await openEmptyGrid(openApp);
  const finger = await createFinger(page);
  await finger.pressAt(await locateSlot(page, 'Mon 09:00'));
  await finger.moveTo(await locateSlot(page, 'Wed 10:45'));
  await expect(getText(page, 'Mon–Wed 09:00–11:00')).toBeVisible();
  await finger.cancel();
  await expect(getText(page, 'Mon–Wed 09:00–11:00')).toBeHidden();
  await expectRanges(page, []);
});

test('painting inside the grid does not scroll it', async ({ openApp }) => {
  const page = await openEmptyGrid(openApp);
  const offsetBefore = await readScrollOffset(page);
  await paintSlots(page, 'Tue 19:00', 'Tue 08:00');
  expect(await readScrollOffset(page)).toBe(offsetBefore);
});

test('dragging past the bottom edge scrolls and extends the stroke', async ({ openApp }) => {
  const page = await openEmptyGrid(openApp);
  const finger = await createFinger(page);
  await finger.pressAt(await locateSlot(page, 'Fri 20:00'));
  await finger.moveTo(await locateSlot(page, 'Fri 22:00'));
  await expect(getText(page, 'Fri 20:00–24:00')).toBeVisible();
  await finger.release();
  await expectRanges(page, ['Friday 20:00–24:00, Preferred']);
});

test('on a 360 × 640 screen the gutter scrolls to 22:00 without painting', async ({ openApp }) => {
  const page = await openEmptyGrid(openApp, { viewport: { width: 360, height: 640 } });
  const grid = page.getByTestId('week-grid');
  const box = await grid.boundingBox();
  await dragFinger(
    page,
    { x: box.x + 20, y: box.y + box.height - 20 },
    { x: box.x + 20, y: box.y + 20 },
  );
  await expect
    .poll(() =>
      grid.evaluate((element) => element.scrollHeight - element.clientHeight - element.scrollTop),
    )
    .toBeLessThan(1);

  await paintSlots(page, 'Tue 22:00', 'Tue 22:45');
  await expectRanges(page, ['Tuesday 22:00–23:00, Preferred']);
});

test('the wheel scrolls the grid', async ({ openApp }) => {
  const page = await openEmptyGrid(openApp, { isMobile: false });
  await page.getByTestId('week-grid').hover();
  await page.mouse.wheel(0, -1000);
  await expect.poll(() => readScrollOffset(page)).toBe(0);
});

test('zooming in gives thumb-sized rows and keeps the time at the top', async ({ openApp }) => {
  const page = await openEmptyGrid(openApp);
  await getButton(page, 'Zoom in').tap();
  await getButton(page, 'Zoom in').tap();
  await expect
    .poll(async () => (await page.getByRole('application').boundingBox()).height)
    .toBe(96 * 44);
  expect((await readScrollOffset(page)) / 44).toBeCloseTo(7 * 4, 0);
});

test('an hour can be marked with the keyboard alone', async ({ openApp }) => {
  const page = await openEmptyGrid(openApp);
  await page.getByRole('application').focus();
  for (const key of ['ArrowDown', 'ArrowRight']) await page.keyboard.press(key);
  await expect(getText(page, 'Tue 07:00–07:15, Unavailable')).toBeVisible();
  for (const key of [...Array(3).fill('Shift+ArrowDown'), 'Space']) await page.keyboard.press(key);
  await expectRanges(page, ['Tuesday 07:00–08:00, Preferred']);
});
