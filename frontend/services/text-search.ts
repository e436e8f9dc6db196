function foldText(text: string): string {
  // "ł" has no decomposed form.
  return text.toLowerCase().normalize('NFD').replace(/\p{M}/gu, '').replaceAll('ł', 'l');
}

/** True if `text` contains every word of `query`, ignoring case, accents and word order. */
export function includesText(text: string, query: string): boolean {
  const foldedText = foldText(text);
  return foldText(query)
    .split(/\s+/)
    .every((word) => foldedText.includes(word));
}
