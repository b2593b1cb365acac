import { groupItems } from '../../../domain/collections';
import { normalizeLabel } from './cells';

export type ImportField =
  | 'name'
  | 'first_name'
  | 'last_name'
  | 'company'
  | 'type'
  | 'phone'
  | 'email'
  | 'site_address'
  | 'billing_address'
  | 'roof_type'
  | 'monthly_kwh'
  | 'sku'
  | 'category'
  | 'unit'
  | 'unit_cost'
  | 'sale_price'
  | 'opening_stock'
  | 'reorder_level'
  | 'reorder_qty'
  | 'is_stocked'
  | 'supplier'
  | 'warranty_months'
  | 'archived_at';

export interface FieldDefinition {
  field: ImportField;
  /** A multiColumn field reads several columns, such as the parts of an address. */
  kind: 'text' | 'number' | 'multiColumn';
  /** One group per column. A group lists normalized headings, the preferred one first. */
  aliasGroups: readonly (readonly string[])[];
}

/** By field, the indexes of the columns that it reads, in order. */
export type ColumnMapping = Partial<Record<ImportField, readonly number[]>>;

/** A unit or a remark, as in "Cost (USD)". */
const HEADING_SUFFIX = /[([][^()[\]]*[)\]]\s*$/;

/** A heading is also indexed without its suffix, unless another heading has exactly that label. */
function indexHeadings(headings: readonly string[]): Map<string, number[]> {
  return new Map([
    ...groupItems(headings.keys(), index =>
      normalizeLabel(headings[index].replace(HEADING_SUFFIX, '')),
    ),
    ...groupItems(headings.keys(), index => normalizeLabel(headings[index])),
  ]);
}

/** Matches headings by alias. A repeated heading maps all of its columns, which the caller must resolve. */
export function matchColumns(
  headings: readonly string[],
  fields: readonly FieldDefinition[],
): ColumnMapping {
  const indexesByLabel = indexHeadings(headings);
  const mapping: ColumnMapping = {};
  for (const { field, aliasGroups } of fields) {
    const indexes = aliasGroups.flatMap(aliases => {
      const label = aliases.find(alias => indexesByLabel.has(alias));
      return (label && indexesByLabel.get(label)) || [];
    });
    mapping[field] = [...new Set(indexes)];
  }
  return mapping;
}

export function listMappedIndexes(
  mapping: ColumnMapping,
  fields: readonly FieldDefinition[],
): number[] {
  return fields.flatMap(({ field }) => mapping[field] ?? []);
}

/** Returns mapping after the user picks the column at index for definition. A multiColumn field adds or removes it. */
export function toggleColumn(
  mapping: ColumnMapping,
  { field, kind }: FieldDefinition,
  index: number,
): ColumnMapping {
  if (kind !== 'multiColumn') {
    return { ...mapping, [field]: [index] };
  }
  const indexes = mapping[field] ?? [];
  return {
    ...mapping,
    [field]: indexes.includes(index)
      ? indexes.filter(other => other !== index)
      : [...indexes, index],
  };
}
