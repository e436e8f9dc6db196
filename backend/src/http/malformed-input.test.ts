import { endpointNames, endpoints, LIMITS, REQUEST_PARTS } from '@pora/core/api';
import * as fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { setUpTestServer } from '../../test/test-server.ts';
import { callEndpoint, createValidRequests } from '../../test/valid-requests.ts';

const server = setUpTestServer();
const namesWithInput = endpointNames.filter((name) =>
  REQUEST_PARTS.some((part) => endpoints[name][part]),
);
const namesWithBody = endpointNames.filter((name) => endpoints[name].body);

const INVALID_VALUES_BY_FIELD = {
  slots: ['U'.repeat(671), 'X'.repeat(672)],
  weekStart: ['2027-01-19', '2027-02-30', '0001-01-01'],
  rangeStart: ['2027-02-30', '2027-01-14'],
  rangeEnd: ['2027-02-13', '2027-01-17'],
  startAt: ['2027-02-30T10:00:00Z', '2027-01-19 10:00', '9999-12-31T23:59:59-12:00'],
  title: ['a\0b', ' ', '\uD800'],
  displayName: ['a\0b', ''],
  timeZone: ['Mars/Olympus', 'GMT+1'],
  durationMin: [0, 20, 735],
  version: [2 ** 31],
  maxUses: [0, 101],
  workStart: [1440],
  email: ['pat@', 'pat@example.test\r\nBcc: eve@example.test'],
  intervals: [[{ startAt: '2027-01-21T10:00:00Z', endAt: '2027-01-21T09:00:00Z' }]],
};

// No field accepts an object, a nested array, a negative number or a string this long.
const longText = fc.string({ unit: 'grapheme' }).map((text) => `${text}\0`.padEnd(9000, 'x'));
const wrongJson = fc.oneof(
  longText,
  fc.integer({ max: -1 }),
  fc.dictionary(fc.string(), fc.jsonValue()),
  fc.jsonValue().map((value) => [[value]]),
);

let fixture;
beforeAll(async () => {
  fixture = await createValidRequests(server);
});

function listMutations(request) {
  return Object.entries(request).flatMap(([part, fields]) =>
    Object.keys(fields).map((field) => ({
      part,
      field,
      knownValues: INVALID_VALUES_BY_FIELD[field] ?? [],
    })),
  );
}

test.each(namesWithInput)('%s names the malformed field and writes nothing', async (name) => {
  const request = fixture.requests[name];
  const mutations = listMutations(request);
  const examples = mutations.flatMap((mutation) =>
    mutation.knownValues.map((value) => [{ ...mutation, value }]),
  );
  const arbitrary = fc
    .constantFrom(...mutations)
    .chain((mutation) =>
      (mutation.part === 'body' ? wrongJson : longText).map((value) => ({ ...mutation, value })),
    );
  const rowsBefore = await server.dumpTables();

  const property = fc.asyncProperty(arbitrary, async ({ part, field, value }) => {
    const malformed = { ...request, [part]: { ...request[part], [field]: value } };
    const response = await callEndpoint(server, name, malformed, fixture.owner.token);
    expect([response.status, (await response.json()).error]).toMatchObject([
      400,
      {
        code: 'invalid_input',
        message: expect.stringContaining(field === 'workStart' ? 'work' : field),
      },
    ]);
  });
  await fc.assert(property, { seed: 7, numRuns: examples.length + 15, examples });

  expect(await server.dumpTables()).toBe(rowsBefore);
});

test.each(namesWithBody)('%s refuses an oversized body', async (name) => {
  const request = { ...fixture.requests[name], body: { padding: 'x'.repeat(LIMITS.bodyBytes) } };
  const response = await callEndpoint(server, name, request, fixture.owner.token);
  expect([response.status, (await response.json()).error.code]).toEqual([413, 'payload_too_large']);
});

test.each([
  ['truncated JSON', '{"title":'],
  ['a JSON scalar', '"text"'],
  ['deep nesting', '['.repeat(50_000) + ']'.repeat(50_000)],
])('a body with %s is invalid input', async (_name, body) => {
  const response = await server.sendRequest('POST', '/events', {
    token: fixture.owner.token,
    body,
  });
  expect([response.status, (await response.json()).error.code]).toEqual([400, 'invalid_input']);
});

test('a path with invalid percent-encoding is invalid input', async () => {
  const response = await server.sendRequest('GET', '/events/%E0%A4%A', {
    token: fixture.owner.token,
  });
  expect([response.status, (await response.json()).error.code]).toEqual([400, 'invalid_input']);
});

test('a form-encoded body is invalid input, not an empty update', async () => {
  const headers = { 'content-type': 'application/x-www-form-urlencoded' };
  const response = await server.sendRequest('PATCH', '/me', {
    token: fixture.owner.token,
    headers,
    body: 'theme=dark',
  });
  expect(response.status).toBe(400);
});
