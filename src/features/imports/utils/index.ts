import { CUSTOMER_TABLE, type ImportedCustomer } from './customerTable';
import { ITEM_TABLE, type ImportedItem } from './itemTable';
import { parseFile, type ParseOptions, type ParseResult } from './parseSheet';

/** Reads a CSV file of customers. It never throws, and runs without React Native. */
export function parseCustomerFile(
  bytes: Uint8Array,
  options: ParseOptions = {},
): ParseResult<ImportedCustomer> {
  return parseFile(bytes, CUSTOMER_TABLE, options);
}

/** Reads a CSV file of items and their opening stock. It never throws, and runs without React Native. */
export function parseItemFile(
  bytes: Uint8Array,
  options: ParseOptions = {},
): ParseResult<ImportedItem> {
  return parseFile(bytes, ITEM_TABLE, options);
}
