import { imports as english } from '../../../i18n/locales/en/imports';

export type IssueCode = keyof typeof english.issues;

/** The values that an issue's text names. */
export type IssueParameters = {
  column?: string;
  value?: string;
  otherRowNumber?: number;
};

/** An error or a warning about one row or the whole file. */
export interface ImportIssue {
  /** The row as a spreadsheet numbers it. Null if no single row is the cause. */
  rowNumber: number | null;
  code: IssueCode;
  parameters: IssueParameters;
  /** In English. Screens translate code instead. */
  message: string;
  recordName?: string;
}

const MAX_QUOTED_LENGTH = 60;

function truncateText(text: string | undefined): string | undefined {
  return text && text.length > MAX_QUOTED_LENGTH
    ? `${text.slice(0, MAX_QUOTED_LENGTH)}…`
    : text;
}

export function createIssue(
  code: IssueCode,
  rowNumber: number | null = null,
  { column, value, otherRowNumber }: IssueParameters = {},
): ImportIssue {
  const parameters = {
    column: truncateText(column),
    value: truncateText(value),
    otherRowNumber,
  };
  const cause = english.issues[code].replace(
    /{{(\w+)}}/g,
    (_, name: keyof IssueParameters) => String(parameters[name]),
  );
  const message = rowNumber === null ? cause : `Row ${rowNumber}: ${cause}`;
  return { rowNumber, code, parameters, message };
}

export function isDuplicateIssue({ code }: ImportIssue): boolean {
  return (
    code === 'duplicate_row' ||
    code === 'duplicate_sku' ||
    code === 'existing_record'
  );
}
