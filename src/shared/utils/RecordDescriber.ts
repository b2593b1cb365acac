import type { TFunction } from 'i18next';
import { getRecordName } from '../../domain/recordNames';
import type { TableReader } from '../../services/sync/TableReader';
import {
  getObjectFields,
  getTableFields,
  zId,
  zSignature,
  type FieldName,
  type FieldSchema,
  type TableName,
} from '../../types';
import type { Formatter } from './Formatter';

type Values = Readonly<Record<string, unknown>>;

const MAX_DESCRIPTION_LENGTH = 120;

/** The fields that tell a row from the others of its table. */
export const DESCRIPTION_FIELDS: { [Table in TableName]: FieldName<Table>[] } =
  {
    attendance: ['employee_id', 'date'],
    check_ins: ['at'],
    checklist_items: ['label'],
    companies: ['name'],
    credit_notes: ['number', 'invoice_id', 'subtotal'],
    customers: ['name'],
    employees: ['name'],
    equipment: ['serial_number'],
    expenses: ['category', 'amount'],
    invoices: ['number', 'opening_number', 'customer_id'],
    items: ['name'],
    leave_requests: ['employee_id', 'from'],
    material_usages: ['qty', 'item_id'],
    milestones: ['label'],
    notifications: ['created_at'],
    payments: ['amount', 'invoice_id'],
    photos: ['taken_at'],
    project_materials: ['allocated_qty', 'item_id'],
    project_templates: ['name'],
    projects: ['name'],
    purchase_orders: ['number', 'supplier'],
    quotes: ['number', 'customer_id'],
    receipt_corrections: ['qty', 'unit_cost'],
    refunds: ['amount', 'invoice_id'],
    stock_movements: ['type', 'qty', 'item_id'],
    string_tests: ['label'],
    task_notes: ['body'],
    tasks: ['title'],
    ticket_comments: ['body'],
    tickets: ['subject'],
    time_entries: ['started_at'],
    users: ['name'],
  };

/** The text before a field, so that a movement reads "Issue 5 × Inverter". */
const SEPARATORS: Record<string, string> = {
  qty: ' ',
  item_id: ' × ',
  unit_cost: ' × ',
};

/** Returns the label of a field of any table. A field that only a newer server knows gets a general one. */
export function getFieldLabel(field: string, t: TFunction): string {
  return t([`fields.${field as FieldName}`, 'fields.parameters']);
}

export function isMoneyField({ typeName }: FieldSchema): boolean {
  return /(Amount|UnitCost|UnitPrice)$/.test(typeName);
}

/** Returns a checklist answer in words. Its format tells its kind, so the checklist item may be gone. */
export function describeAnswer(answer: string, t: TFunction): string {
  if (answer === 'true' || answer === 'pass' || answer === 'fail') {
    return t(`sync.answers.${answer}`);
  }
  if (zId.safeParse(answer).success) {
    return t('enums.ChecklistKind.photo');
  }
  // Text such as the bolt size M10 is valid path data too, but draws no line.
  const isSignature =
    answer.includes('L') && zSignature.safeParse(answer).success;
  return isSignature ? t('enums.ChecklistKind.signature') : answer;
}

/** Turns the rows and values of any table into text. A reference is named only if its row is in memory. */
export class RecordDescriber {
  constructor(
    private readonly reader: Pick<TableReader, 'getRow'>,
    private readonly formatter: Formatter,
    private readonly t: TFunction,
  ) {}

  /** Returns one line, such as "INV-0042 · Nora Whitfield". If row says nothing, it is the table's label. */
  readonly describeRow = (table: TableName, row: Values = {}): string => {
    const schemas = getTableFields(table);
    let description = '';
    for (const field of DESCRIPTION_FIELDS[table]) {
      const text = this.formatValue(schemas[field], row[field]);
      if (text && text !== description) {
        description += description ? (SEPARATORS[field] ?? ' · ') + text : text;
      }
    }
    return shortenText(description) || this.t(`enums.TableName.${table}`);
  };

  /** Returns undefined for an empty value and for a reference to a missing row. */
  readonly formatValue = (
    schema: FieldSchema,
    value: unknown,
  ): string | undefined => {
    if (value === null || value === undefined) {
      return undefined;
    }
    if (Array.isArray(value)) {
      return (
        value
          .map(item => this.formatValue(schema.items ?? schema, item))
          .join('\n') || undefined
      );
    }
    if (typeof value === 'object') {
      return this.formatObject(schema.typeName, value as Values);
    }
    if (typeof value === 'boolean') {
      return this.t(value ? 'common.yes' : 'common.no');
    }
    return schema.referencedTable
      ? getRecordName(this.reader.getRow(schema.referencedTable, String(value)))
      : this.formatScalar(schema, String(value));
  };

  /** Leaves out what a user does not type: received_qty, and the item behind a line's own description. */
  private formatObject(typeName: string, values: Values): string {
    return Object.entries(getObjectFields(typeName))
      .filter(
        ([field]) =>
          field !== 'received_qty' && !(field === 'item_id' && values.desc),
      )
      .flatMap(
        ([field, schema]) => this.formatValue(schema, values[field]) ?? [],
      )
      .join(' · ');
  }

  private formatScalar(schema: FieldSchema, value: string): string {
    const { formatter, t } = this;
    if (schema.enumValues) {
      return t(`enums.${schema.typeName}.${value}`, { defaultValue: value });
    }
    if (isMoneyField(schema)) {
      return formatter.formatUnitPrice(value);
    }
    switch (schema.typeName) {
      case 'LocalDate':
        return formatter.formatDate(value);
      case 'Timestamp':
        return formatter.formatDateTime(value);
      case 'Percent':
        return formatter.formatPercent(value);
      case 'SystemSize':
        return formatter.formatKwp(value);
      case 'Signature':
        return t('fields.signature');
      case 'Answer':
        return describeAnswer(value, t);
      default:
        return schema.isDecimal ? formatter.formatNumber(value) : value;
    }
  }
}

function shortenText(text: string): string {
  const characters = [...text.replace(/\s*\n\s*/g, ' ')];
  const ellipsis = characters.length > MAX_DESCRIPTION_LENGTH ? '…' : '';
  return characters.slice(0, MAX_DESCRIPTION_LENGTH).join('') + ellipsis;
}
