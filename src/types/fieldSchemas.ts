import * as generatedSchemas from './generated/schemas.gen';
import type { TableName } from './generated/types.gen';

interface JsonSchema {
  $ref?: string;
  type?: string;
  allOf?: readonly JsonSchema[];
  anyOf?: readonly JsonSchema[];
  items?: JsonSchema;
  properties?: Readonly<Record<string, JsonSchema>>;
  enum?: readonly string[];
  pattern?: string;
  default?: unknown;
  readOnly?: boolean;
  'x-references'?: TableName;
  'x-natural-key'?: readonly string[];
}

/** What the OpenAPI file declares about one field. */
export interface FieldSchema {
  /** A component schema's name, such as Amount, or a JSON type. */
  typeName: string;
  isDecimal: boolean;
  isNullable: boolean;
  isReadOnly: boolean;
  defaultValue: unknown;
  referencedTable?: TableName;
  enumValues?: readonly string[];
  /** The schema of an array's items. */
  items?: FieldSchema;
}

export type FieldSchemas = Readonly<Record<string, FieldSchema>>;

const DECIMAL_TYPE_NAME =
  /(Amount|Quantity|Measurement|UnitCost|UnitPrice|Percent|SystemSize)$/;

const schemas: Readonly<Record<string, JsonSchema>> = generatedSchemas;
const fieldSchemaCache = new Map<string, FieldSchemas>();

function getTypeName(schema: JsonSchema): string {
  return schema.$ref?.split('/').pop() ?? schema.type ?? 'object';
}

function describeField(property: JsonSchema): FieldSchema {
  const valueSchema = property.anyOf?.[0] ?? property;
  const typeName = getTypeName(valueSchema);
  return {
    typeName,
    isDecimal: DECIMAL_TYPE_NAME.test(typeName),
    isNullable: property.anyOf !== undefined,
    isReadOnly: property.readOnly === true,
    defaultValue: property.default ?? null,
    referencedTable: property['x-references'],
    enumValues: schemas[`${typeName}Schema`]?.enum,
    items: valueSchema.items && describeField(valueSchema.items),
  };
}

/** Returns the fields of the object schema called typeName, such as SalesLine. */
export function getObjectFields(typeName: string): FieldSchemas {
  let fields = fieldSchemaCache.get(typeName);
  if (!fields) {
    const properties = Object.entries(
      schemas[`${typeName}Schema`].properties ?? {},
    );
    fields = Object.fromEntries(
      properties.map(([name, property]) => [name, describeField(property)]),
    );
    fieldSchemaCache.set(typeName, fields);
  }
  return fields;
}

export function getTableFields(table: TableName): FieldSchemas {
  return getObjectFields(getObjectFields('SyncedRows')[table].typeName);
}

/** Returns the fields from which the IDs of table's rows are derived; none if they are random. */
export function getNaturalKeyFields(table: TableName): readonly string[] {
  const { typeName } = getObjectFields('SyncedRows')[table];
  return schemas[`${typeName}Schema`]['x-natural-key'] ?? [];
}

/** Returns the tables that fields, or their array items, refer to. */
export function listReferencedTables(
  fields: readonly FieldSchema[],
): TableName[] {
  return fields.flatMap(({ referencedTable, items }) =>
    items
      ? listReferencedTables([
          items,
          ...Object.values(getObjectFields(items.typeName)),
        ])
      : (referencedTable ?? []),
  );
}

/** Returns the regular expression source of the string schema called typeName. */
export function getTypePattern(typeName: string): string | undefined {
  return schemas[`${typeName}Schema`].pattern;
}
