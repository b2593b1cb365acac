import { foldText } from '../../../domain/search';

const PRINTABLE_ASCII = /^[ -~]*$/;
const NO_BREAK_SPACES = /[\u00a0\u202f]/g;
/** Control characters other than tab and line feed, zero-width spaces and byte-order marks. */
const INVISIBLE_CHARACTERS =
  /[^\t\n -~\u00a0-\uffff]|[\u200b\u202a-\u202e\ufeff]/g;
/** Exporters add an apostrophe so that a spreadsheet evaluates neither a formula nor a number. */
const FORMULA_GUARD = /^'(?=[=+\-@\t\n]|\(?\d[\d\s().,-]*$)/;
/** The form ="0017", which keeps leading zeros in Excel. */
const TEXT_FORMULA = /^="([^"]*)"$/;

/** Returns the text that a spreadsheet shows for cell. */
export function cleanCell(cell: string): string {
  const text = PRINTABLE_ASCII.test(cell)
    ? cell
    : cell
        .normalize('NFC')
        .replace(NO_BREAK_SPACES, ' ')
        .replace(INVISIBLE_CHARACTERS, '');
  return text
    .trim()
    .replace(TEXT_FORMULA, '$1')
    .replace(FORMULA_GUARD, '')
    .trim();
}

export function isFilled(cell: string): boolean {
  return cell.trim() !== '';
}

/** Reduces a heading or a keyword to lower-case letters and digits, without accents. */
export function normalizeLabel(text: string): string {
  return foldText(text.normalize('NFKC')).replace(
    /[^a-z0-9\u00df-\u1fff\u3040-\ud7ff]/g,
    '',
  );
}
