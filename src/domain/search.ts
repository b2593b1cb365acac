const NON_ASCII = /[^ -~]/;

type TextGetter<Row> = (row: Row) => string;

/** Lower-cases text and removes its accents. */
export function foldText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  return NON_ASCII.test(text)
    ? lowerCaseText.normalize('NFD').replace(/[\u0300-\u036f]/g, '')
    : lowerCaseText;
}

/** Reading a row's text costs several times as much as reading it from the index, so narrowing pays only for few matches. */
const MAX_NARROWED_SHARE = 0.2;

/** The folded texts of rows, in one array, which is faster to scan than the rows. */
class SearchIndex<Row> {
  private readonly texts: string[] = [];
  private latest?: { foldedQuery: string; matches: Row[] };

  constructor(
    private readonly rows: readonly Row[],
    private readonly getFoldedText: TextGetter<Row>,
  ) {}

  get isComplete(): boolean {
    return this.texts.length === this.rows.length;
  }

  /** Indexes up to rowCount more rows. */
  addRows(rowCount: number): void {
    const { rows, texts, getFoldedText } = this;
    const endIndex = Math.min(rows.length, texts.length + rowCount);
    for (let index = texts.length; index < endIndex; index += 1) {
      texts.push(getFoldedText(rows[index]));
    }
  }

  /** Returns the text of each row, in their order. */
  listTexts(): readonly string[] {
    this.addRows(Infinity);
    return this.texts;
  }

  /** A query that extends the latest one searches only its matches, if they are few. */
  search(foldedQuery: string): Row[] {
    const { rows, latest, getFoldedText } = this;
    const words = foldedQuery.trim().split(/\s+/);
    const includesAllWords = (text: string) =>
      words.every(word => text.includes(word));
    const isNarrowed =
      latest &&
      foldedQuery.startsWith(latest.foldedQuery) &&
      latest.matches.length <= rows.length * MAX_NARROWED_SHARE;
    const texts = this.listTexts();
    const [firstWord] = words;
    const matches = isNarrowed
      ? latest.matches.filter(row => includesAllWords(getFoldedText(row)))
      : rows.filter(
          (_, index) =>
            texts[index].includes(firstWord) &&
            (words.length === 1 || includesAllWords(texts[index])),
        );
    this.latest = { foldedQuery, matches };
    return matches;
  }
}

const indexesByRows = new WeakMap<object, WeakMap<object, unknown>>();

/** Returns the one index of rows and getFoldedText, which lasts as long as both do. */
export function getSearchIndex<Row>(
  rows: readonly Row[],
  getFoldedText: TextGetter<Row>,
): SearchIndex<Row> {
  const indexes = indexesByRows.get(rows) ?? new WeakMap();
  const index =
    indexes.get(getFoldedText) ?? new SearchIndex(rows, getFoldedText);
  indexesByRows.set(rows, indexes.set(getFoldedText, index));
  return index as SearchIndex<Row>;
}

/** Returns the rows whose folded text holds every word of query. */
export function searchRows<Row>(
  rows: readonly Row[],
  query: string,
  getFoldedText: TextGetter<Row>,
): readonly Row[] {
  const foldedQuery = foldText(query);
  return foldedQuery.trim() === ''
    ? rows
    : getSearchIndex(rows, getFoldedText).search(foldedQuery);
}
