import { describe, expect, test } from 'vitest';
import { getDaysInterval } from '../time/index.ts';
import {
  createAllDayTiming,
  createTimedTiming,
  layOutDay,
  listItemsOnDate,
  listWeekBlocks,
  mergeCalendarItems,
} from './index.ts';

const LOS_ANGELES = 'America/Los_Angeles';

function createEvent(title, startAt, endAt) {
  return {
    id: title,
    title,
    busy: true,
    ...createTimedTiming({ start: Date.parse(startAt), end: Date.parse(endAt) }),
  };
}

function mergeSources(sources) {
  return mergeCalendarItems({
    meetings: [],
    events: [],
    google: [],
    device: [],
    blockFromBusy: true,
    ...sources,
  });
}

function listDatesShowing(event, dates, timeZone) {
  return dates.filter(
    (date) => listItemsOnDate(mergeSources({ google: [event] }), date, timeZone).length > 0,
  );
}

describe('mergeCalendarItems', () => {
  const review = createEvent('Review', '2027-01-19T09:00Z', '2027-01-19T10:00Z');

  test('shows an event from both Google and the device once', () => {
    expect(
      mergeSources({ google: [review], device: [{ ...review, title: ' review ' }] }),
    ).toMatchObject([{ source: 'google' }]);
  });

  test('shows a Pora meeting that a calendar also holds once', () => {
    const meetings = [
      { id: 'm', title: 'Review', startAt: review.startAt, durationMin: 60, status: 'confirmed' },
    ];
    expect(mergeSources({ meetings, device: [review] })).toMatchObject([{ source: 'meeting' }]);
  });
});

describe('listItemsOnDate', () => {
  test('puts an evening event on its local date', () => {
    const dinner = createEvent('Dinner', '2027-01-19T04:00Z', '2027-01-19T05:00Z');
    expect(listDatesShowing(dinner, ['2027-01-18', '2027-01-19'], LOS_ANGELES)).toEqual([
      '2027-01-18',
    ]);
  });

  test('puts an event that crosses midnight on both dates', () => {
    const flight = createEvent('Flight', '2027-01-18T23:00Z', '2027-01-19T01:00Z');
    expect(listDatesShowing(flight, ['2027-01-18', '2027-01-19', '2027-01-20'], 'UTC')).toEqual([
      '2027-01-18',
      '2027-01-19',
    ]);
  });

  test.each([LOS_ANGELES, 'Asia/Tokyo'])(
    'puts an all-day event on its own date only, seen from %s',
    (timeZone) => {
      const leave = {
        id: 'a',
        title: 'Leave',
        busy: true,
        ...createAllDayTiming('2027-01-21', '2027-01-22', LOS_ANGELES),
      };
      expect(listDatesShowing(leave, ['2027-01-20', '2027-01-21', '2027-01-22'], timeZone)).toEqual(
        ['2027-01-21'],
      );
    },
  );
});

describe('layOutDay', () => {
  test('sets overlapping items side by side and reuses free columns', () => {
    const google = [
      createEvent('A', '2027-01-19T09:00Z', '2027-01-19T11:00Z'),
      createEvent('B', '2027-01-19T09:30Z', '2027-01-19T10:00Z'),
      createEvent('C', '2027-01-19T10:00Z', '2027-01-19T11:00Z'),
      createEvent('D', '2027-01-19T11:00Z', '2027-01-19T12:00Z'),
    ];
    const layout = layOutDay(mergeSources({ google }), getDaysInterval('2027-01-19', 1, 'UTC'), 30);
    expect(layout.map(({ columnIndex, columnCount }) => `${columnIndex}/${columnCount}`)).toEqual([
      '0/2',
      '1/2',
      '1/2',
      '0/1',
    ]);
  });

  test('positions items by elapsed time on a 25-hour day', () => {
    const google = [createEvent('Noon', '2027-10-31T11:00Z', '2027-10-31T12:00Z')];
    const [{ offsetMin }] = layOutDay(
      mergeSources({ google }),
      getDaysInterval('2027-10-31', 1, 'Europe/Warsaw'),
      30,
    );
    expect(offsetMin).toBe(13 * 60);
  });
});

test('listWeekBlocks splits an overnight event at midnight', () => {
  const google = [createEvent('Flight', '2027-01-18T23:10Z', '2027-01-19T01:00Z')];
  expect(
    listWeekBlocks(mergeSources({ google }), { weekStart: '2027-01-18', timeZone: 'UTC' }),
  ).toMatchObject([
    { firstDay: 0, firstRow: 92, lastRow: 95 },
    { firstDay: 1, firstRow: 0, lastRow: 3 },
  ]);
});
