import { expect, test } from 'vitest';
import { emailSchema, resolveLocale, titleSchema } from './index.ts';

test.each([
  ['  Weekly \t sync\r\n', 'Weekly sync'],
  ['Cafe\u0301', 'Café'],
  ['\uFEFFPlan\u00A0B', 'Plan B'],
  ['😀'.repeat(120), '😀'.repeat(120)],
])('normalizes the title %j', (input, expected) => {
  expect(titleSchema.parse(input)).toBe(expected);
});

test.each(['', '   ', 'a'.repeat(121), 'a\0b', 'a\uD800'])('rejects the title %j', (input) => {
  expect(titleSchema.safeParse(input).success).toBe(false);
});

test.each([
  ['pl', 'pl'],
  ['PL-pl', 'pl'],
  ['de-DE', 'en'],
  ['pli', 'en'],
])('resolves language %s to %s', (tag, expected) => {
  expect(resolveLocale(tag)).toBe(expected);
});

test.each([
  ["r&d.o'neil@example.test", true],
  ['a@example.xn--p1ai', true],
  ['pat@example', false],
  ['pat..lee@example.test', false],
  ['pat@example.test, eve@example.test', false],
])('the address %j has validity %s', (address, expected) => {
  expect(emailSchema.safeParse(address).success).toBe(expected);
});
