const NON_ASCII = /[^ -~]/;

interface SearchResult {
  foldedQuery: string;
  getFoldedText: unknown;
  matches: readonly unknown[];
}

const latestResultsByRows = new WeakMap<readonly unknown[], SearchResult>();

/** Lower-cases text and removes its accents. */
export function foldText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  return NON_ASCII.test(text)
    ? lowerCaseText.normalize('NFD').replace(/[\u0300-\u036f]/g, '')
    : lowerCaseText;
}

/** Returns the rows whose folded text holds every word of query. A query that extends the latest one searches only its matches. */
export function searchRows<Row>(
  rows: readonly Row[],
  query: string,
  getFoldedText: (row: Row) => string,
): readonly Row[] {
  const foldedQuery = foldText(query);
  const latest = latestResultsByRows.get(rows);
  const extendsLatest =
    latest?.getFoldedText === getFoldedText &&
    foldedQuery.startsWith(latest.foldedQuery);
  let matches = extendsLatest ? (latest.matches as readonly Row[]) : rows;
  for (const word of foldedQuery.split(/\s+/).filter(Boolean)) {
    matches = matches.filter(row => getFoldedText(row).includes(word));
  }
  latestResultsByRows.set(rows, { foldedQuery, getFoldedText, matches });
  return matches;
}
