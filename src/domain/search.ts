const NON_ASCII = /[^ -~]/;

type TextGetter<Row> = (row: Row) => string;

/** Lower-cases text and removes its accents. */
export function foldText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  return NON_ASCII.test(text)
    ? lowerCaseText.normalize('NFD').replace(/[\u0300-\u036f]/g, '')
    : lowerCaseText;
}

/** The folded texts of rows, in one array, so that a search visits only the rows that match. */
class SearchIndex<Row> {
  private readonly texts: string[] = [];
  private latest?: { foldedQuery: string; indexes: number[] };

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

  /** A query that extends the latest one searches only its matches. */
  search(foldedQuery: string): Row[] {
    this.addRows(Infinity);
    const { rows, texts, latest } = this;
    const [firstWord, ...laterWords] = foldedQuery.trim().split(/\s+/);
    let indexes =
      latest && foldedQuery.startsWith(latest.foldedQuery)
        ? latest.indexes.filter(index => texts[index].includes(firstWord))
        : this.findIndexes(firstWord);
    for (const word of laterWords) {
      indexes = indexes.filter(index => texts[index].includes(word));
    }
    this.latest = { foldedQuery, indexes };
    return indexes.map(index => rows[index]);
  }

  private findIndexes(word: string): number[] {
    const indexes: number[] = [];
    this.texts.forEach((text, index) => {
      if (text.includes(word)) {
        indexes.push(index);
      }
    });
    return indexes;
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
