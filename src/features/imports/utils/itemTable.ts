import Big from 'big.js';
import type { z } from 'zod';
import { roundMoney } from '../../../domain/decimals';
import {
  zAmount,
  zItem,
  zItemCategory,
  zQuantity,
  type ItemCategory,
} from '../../../types';
import { ITEM_FIELDS } from './itemFields';
import {
  FALSE_LABELS,
  listTranslations,
  parseAliases,
  TRUE_LABELS,
} from './locales';
import { isShortenedNumber } from './numbers';
import type { RecordReader } from './RecordReader';
import type {
  IdentityKeys,
  RowIdentity,
  TableDefinition,
} from './tableDefinition';

const itemSchema = zItem
  .omit({ id: true, created_at: true, updated_at: true, on_hand: true })
  .extend({ opening_stock: zQuantity });

export type ImportedItem = z.output<typeof itemSchema>;

const STOCKED_LABELS = [
  ...TRUE_LABELS,
  ...parseAliases(
    'inventory, inventory part, stock, goods, product, storable product',
  ),
];
const UNSTOCKED_LABELS = [
  ...FALSE_LABELS,
  ...parseAliases(
    'service, services, servicio, non-inventory, non-inventory part, non-stock, labour, labor',
  ),
];

const CATEGORY_SYNONYMS: Record<ItemCategory, string> = {
  panel: 'module, módulo',
  inverter: 'micro-inverter',
  battery: 'batteries',
  mounting: 'mount, racking',
  cable: 'wire, wiring, cabling',
  other: 'miscellaneous, service',
};

const CATEGORY_KEYWORDS = zItemCategory.options.map(category => ({
  category,
  keywords: [
    ...listTranslations(locale => locale.enums.ItemCategory[category]),
    ...parseAliases(CATEGORY_SYNONYMS[category]),
  ],
}));

/** "Solar panels" is a panel. "Panel mounting" names two categories, and so is unknown. */
function findCategory(label: string): ItemCategory | undefined {
  const matches = CATEGORY_KEYWORDS.filter(({ keywords }) =>
    keywords.some(keyword => label.includes(keyword)),
  );
  return matches.length === 1 ? matches[0].category : undefined;
}

function findIsStocked(label: string): boolean | undefined {
  if (STOCKED_LABELS.includes(label)) {
    return true;
  }
  return UNSTOCKED_LABELS.includes(label) ? false : undefined;
}

/** A blank SKU becomes the name, so that a second import finds the same item. */
function readSku(reader: RecordReader, name: string | null): string | null {
  const sku = reader.readText('sku');
  if (sku === null) {
    reader.addWarning('missing_sku');
  } else if (isShortenedNumber(sku)) {
    reader.addError('shortened_number', 'sku');
  }
  return sku ?? name;
}

function readItem(reader: RecordReader) {
  const name = reader.readText('name');
  if (name === null) {
    reader.addError('missing_name');
  }
  const item = {
    sku: readSku(reader, name),
    name,
    category:
      reader.readKeyword('category', findCategory, 'unknown_category') ??
      'other',
    unit: reader.readText('unit') ?? 'pcs',
    unit_cost: reader.readPrice('unit_cost') ?? '0.00',
    sale_price: reader.readPrice('sale_price'),
    opening_stock: reader.readNumber('opening_stock') ?? '0',
    reorder_level: reader.readNumber('reorder_level') ?? '0',
    reorder_qty: reader.readNumber('reorder_qty') ?? '0',
    is_stocked:
      reader.readKeyword('is_stocked', findIsStocked, 'unknown_stock_type') ??
      true,
    supplier: reader.readText('supplier'),
    archived_at: reader.readArchiveTime(),
  };
  if (item.opening_stock !== '0') {
    const stockValue = Big(item.opening_stock).times(item.unit_cost);
    if (!item.is_stocked) {
      reader.addError('unstocked_quantity', 'opening_stock');
    } else if (!zAmount.safeParse(roundMoney(stockValue)).success) {
      reader.addError('number_too_large', 'opening_stock');
    } else if (stockValue.eq(0)) {
      reader.addWarning('missing_cost');
    }
  }
  const warrantyMonths = reader.readNumber('warranty_months', 0);
  return {
    ...item,
    warranty_months: warrantyMonths === null ? null : Number(warrantyMonths),
  };
}

function buildItemKeys({ sku = '' }: RowIdentity): IdentityKeys {
  const keys = [sku.toLowerCase()];
  return { indexKeys: keys, duplicateKeys: keys, similarityKeys: [] };
}

export const ITEM_TABLE: TableDefinition<ImportedItem> = {
  fields: ITEM_FIELDS,
  requiredColumns: [{ fields: ['name'], code: 'missing_name_column' }],
  schema: itemSchema,
  readRow: readItem,
  buildIdentityKeys: buildItemKeys,
  duplicateCode: 'duplicate_sku',
};
