import { messages as english } from './en/messages';
import { translators } from './index';
import { messages as polish } from './pl/messages';

function listPlaceholders(node) {
  if (typeof node === 'string') return (node.match(/%\{\w+\}/g) ?? []).sort();
  if ('one' in node) return listPlaceholders(node.one);
  return Object.fromEntries(
    Object.entries(node).map(([key, child]) => [key, listPlaceholders(child)]),
  );
}

test('every Polish message has the placeholders of its English one', () => {
  expect(listPlaceholders(polish)).toEqual(listPlaceholders(english));
});

test.each([
  [1, '1 oczekujące zaproszenie'],
  [22, '22 oczekujące zaproszenia'],
  [5, '5 oczekujących zaproszeń'],
  [112, '112 oczekujących zaproszeń'],
])('Polish pluralizes %d', (count, expected) => {
  expect(translators.pl('dashboard.invitations', { count })).toBe(expected);
});

test("a placeholder inside a user's text stays text", () => {
  expect(translators.en('common.namesAndMore', { names: '%{count} $&', count: 2 })).toBe(
    '%{count} $& and 2 more',
  );
});
