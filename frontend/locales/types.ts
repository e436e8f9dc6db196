import type { messages } from './en/messages';

type EnglishPlural = Record<'one' | 'other', string>;
// Counts are integers, so the Polish category for fractions is not needed.
type PolishPlural = Record<'one' | 'few' | 'many', string>;

type PolishTree<Tree> = {
  [Key in keyof Tree]: Tree[Key] extends EnglishPlural ? PolishPlural : PolishTree<Tree[Key]>;
};

type KeyPath<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string | EnglishPlural
    ? Key
    : `${Key}.${KeyPath<Tree[Key]>}`;
}[keyof Tree & string];

/** English defines the keys, so a missing or unknown key fails the type check. */
export type Translate = (
  key: KeyPath<typeof messages>,
  values?: Record<string, string | number>,
) => string;
export type PolishMessages = PolishTree<typeof messages>;
