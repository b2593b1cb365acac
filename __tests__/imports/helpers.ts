import {
  parseCustomerFile,
  parseItemFile,
} from '../../src/features/imports/utils';
import type { ImportIssue } from '../../src/features/imports/utils/issues';
import type { ParseOptions } from '../../src/features/imports/utils/parseSheet';

export function encodeText(text: string) {
  return new Uint8Array(Buffer.from(text));
}

export function parseCustomers(text: string, options?: ParseOptions) {
  return parseCustomerFile(encodeText(text), options);
}

export function parseItems(text: string, options?: ParseOptions) {
  return parseItemFile(encodeText(text), options);
}

export function listCodes(issues: ImportIssue[]) {
  return issues.map(({ rowNumber, code }) => [rowNumber, code]);
}

export function buildItemFile(rowCount: number) {
  const lines = Array.from(
    { length: rowCount },
    (_, index) => `S${index},Part ${index},1.50,4`,
  );
  return ['sku,name,cost,qty', ...lines].join('\n');
}
