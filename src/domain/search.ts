const NON_ASCII = /[^ -~]/;

/** Lower-cases text and removes its accents. */
export function foldText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  return NON_ASCII.test(text)
    ? lowerCaseText.normalize('NFD').replace(/[\u0300-\u036f]/g, '')
    : lowerCaseText;
}

/** Returns the rows whose folded text holds every word of query. */
export function searchRows<Row>(
  rows: readonly Row[],
  query: string,
  getFoldedText: (row: Row) => string,
): readonly Row[] {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  return words.reduce(
    (matches, word) => matches.filter(row => getFoldedText(row).includes(word)),
    rows,
  );
}
