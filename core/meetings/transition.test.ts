import { describe, expect, test } from 'vitest';
import { getPermissions, transitionMeeting } from './index.ts';

const START_AT = '2027-01-19T09:00:00.000Z';
const BEFORE_START = Date.parse('2027-01-15T12:00:00Z');
const AFTER_END = Date.parse('2027-01-20T12:00:00Z');
const CONFIRM = { type: 'respond', response: 'confirmed' };
const DECLINE = { type: 'respond', response: 'declined' };
const CANCEL = { type: 'cancel' };
const WITHDRAW = { type: 'withdraw' };

function createMeeting(status, responses) {
  const participants = Object.entries({ anna: 'confirmed', ...responses }).map(
    ([userId, response]) => ({ userId, response }),
  );
  return {
    id: 'm',
    organizerId: 'anna',
    status,
    startAt: START_AT,
    durationMin: 60,
    replacedById: null,
    remindedAt: null,
    participants,
  };
}

function applyAction(meeting, actorId, action, now = BEFORE_START) {
  const result = transitionMeeting({ meeting, actorId, now }, action);
  return {
    status: result.meeting.status,
    notices: result.notices.map(({ kind, recipientId }) => `${kind}:${recipientId}`),
  };
}

const unanswered = createMeeting('pending', { ben: 'pending', cara: 'pending' });
const awaitingCara = createMeeting('pending', { ben: 'confirmed', cara: 'pending' });
const confirmed = createMeeting('confirmed', { ben: 'confirmed', cara: 'confirmed' });
const declined = createMeeting('declined', { ben: 'confirmed', cara: 'declined' });
const cancelled = createMeeting('cancelled', { ben: 'confirmed', cara: 'pending' });

test.each([
  ['the first confirm keeps it pending', unanswered, 'ben', CONFIRM, 'pending', []],
  [
    'the last confirm confirms it',
    awaitingCara,
    'cara',
    CONFIRM,
    'confirmed',
    ['confirmed:anna', 'confirmed:ben'],
  ],
  [
    'one decline declines it',
    unanswered,
    'ben',
    DECLINE,
    'declined',
    ['declined:anna', 'declined:cara'],
  ],
  [
    'a confirm can become a decline',
    awaitingCara,
    'ben',
    DECLINE,
    'declined',
    ['declined:anna', 'declined:cara'],
  ],
  [
    'the organizer cancels a confirmed meeting',
    confirmed,
    'anna',
    CANCEL,
    'cancelled',
    ['cancelled:ben', 'cancelled:cara'],
  ],
  [
    'a reminder reaches only those who have not responded',
    awaitingCara,
    'anna',
    { type: 'remind' },
    'pending',
    ['responseReminder:cara'],
  ],
  ['a repeated confirm notifies nobody', confirmed, 'ben', CONFIRM, 'confirmed', []],
  ['a repeated decline notifies nobody', declined, 'cara', DECLINE, 'declined', []],
  ['a repeated cancel notifies nobody', cancelled, 'anna', CANCEL, 'cancelled', []],
  [
    "the organizer's withdrawal cancels it",
    confirmed,
    'anna',
    WITHDRAW,
    'cancelled',
    ['cancelled:ben', 'cancelled:cara'],
  ],
  [
    "the last pending person's withdrawal confirms it",
    awaitingCara,
    'cara',
    WITHDRAW,
    'confirmed',
    ['confirmed:anna', 'confirmed:ben'],
  ],
  [
    "the only participant's withdrawal cancels it",
    createMeeting('confirmed', { ben: 'confirmed' }),
    'ben',
    WITHDRAW,
    'cancelled',
    ['cancelled:anna'],
  ],
  [
    'any other withdrawal is announced',
    unanswered,
    'ben',
    WITHDRAW,
    'pending',
    ['participantLeft:anna', 'participantLeft:cara'],
  ],
])('%s', (_name, meeting, actorId, action, status, notices) => {
  expect(applyAction(meeting, actorId, action)).toEqual({ status, notices });
});

test.each([
  ['a participant cancelling', unanswered, 'ben', CANCEL, BEFORE_START, 'forbidden'],
  ['the organizer declining', unanswered, 'anna', DECLINE, BEFORE_START, 'forbidden'],
  ['declining a confirmed meeting', confirmed, 'ben', DECLINE, BEFORE_START, 'invalid_state'],
  ['confirming a declined meeting', declined, 'cara', CONFIRM, BEFORE_START, 'invalid_state'],
  [
    'repeating a confirm after a cancellation',
    cancelled,
    'ben',
    CONFIRM,
    BEFORE_START,
    'invalid_state',
  ],
  ['cancelling a declined meeting', declined, 'anna', CANCEL, BEFORE_START, 'invalid_state'],
  [
    'confirming at the start time',
    unanswered,
    'ben',
    CONFIRM,
    Date.parse(START_AT),
    'invalid_state',
  ],
  ['cancelling after the end', confirmed, 'anna', CANCEL, AFTER_END, 'invalid_state'],
])('refuses %s', (_name, meeting, actorId, action, now, code) => {
  expect(() => applyAction(meeting, actorId, action, now)).toThrow(
    expect.objectContaining({ code }),
  );
});

describe('getPermissions', () => {
  test.each([
    [
      'the organizer of a pending meeting',
      unanswered,
      'anna',
      BEFORE_START,
      ['canRemind', 'canCancel', 'canReschedule'],
    ],
    [
      'a participant who has not responded',
      unanswered,
      'ben',
      BEFORE_START,
      ['canConfirm', 'canDecline'],
    ],
    ['a participant who has confirmed', awaitingCara, 'ben', BEFORE_START, ['canDecline']],
    ['a participant of a confirmed meeting', confirmed, 'ben', BEFORE_START, []],
    ['the organizer of a declined meeting', declined, 'anna', BEFORE_START, ['canReschedule']],
    ['anyone after the end', confirmed, 'ben', AFTER_END, ['canScheduleAgain']],
  ])('for %s', (_name, meeting, userId, now, expected) => {
    const permissions = getPermissions(meeting, userId, now);
    expect(Object.keys(permissions).filter((name) => permissions[name])).toEqual(expected);
  });
});
