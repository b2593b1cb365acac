import type { FieldDefinition } from './columns';
import { listFieldAliases, listTranslations, parseAliases } from './locales';

export const ITEM_FIELDS: readonly FieldDefinition[] = [
  {
    field: 'name',
    kind: 'text',
    aliasGroups: [
      [
        ...parseAliases('item name, product/service name, product name'),
        ...listFieldAliases(
          'name',
          'product/service, product/service full name, product, item, producto, artículo, désignation, produit, article, description, descripción',
        ),
      ],
    ],
  },
  {
    field: 'sku',
    kind: 'text',
    aliasGroups: [
      [
        ...parseAliases('SKU, item code, internal reference'),
        ...listFieldAliases(
          'sku',
          'default code, product code, part number, part no, item number, item no, code, ref, referencia, código',
        ),
      ],
    ],
  },
  {
    field: 'category',
    kind: 'text',
    aliasGroups: [
      listFieldAliases(
        'category',
        'product category, category name, item group',
      ),
    ],
  },
  {
    field: 'unit',
    kind: 'text',
    aliasGroups: [
      listFieldAliases(
        'unit',
        'usage unit, unit of measure, default unit of measure, stock UOM, UOM',
      ),
    ],
  },
  {
    field: 'unit_cost',
    kind: 'number',
    aliasGroups: [
      listFieldAliases(
        'unit_cost',
        'purchase cost, purchases unit price, purchase rate, purchase price, cost, cost price, standard price, valuation rate, coste, costo, precio de compra, coût, prix d’achat',
      ),
    ],
  },
  {
    field: 'sale_price',
    kind: 'number',
    aliasGroups: [
      listFieldAliases(
        'sale_price',
        'sales price / rate, sales price, sales unit price, selling price, standard selling rate, list price, rate, price, unit price, precio, prix',
      ),
    ],
  },
  {
    field: 'opening_stock',
    kind: 'number',
    // Zoho's "Opening Stock" is a past quantity, so the aliases of the current quantity come first.
    aliasGroups: [
      [
        ...listFieldAliases(
          'on_hand',
          'quantity on hand, qty on hand, stock on hand, actual qty',
        ),
        ...listTranslations(locale => locale.inventory.fields.openingStock),
        ...parseAliases('quantity, qty, stock, in stock, cantidad, quantité'),
      ],
    ],
  },
  {
    field: 'reorder_level',
    kind: 'number',
    aliasGroups: [
      listFieldAliases(
        'reorder_level',
        'reorder point, minimum stock, min stock, safety stock',
      ),
    ],
  },
  {
    field: 'reorder_qty',
    kind: 'number',
    aliasGroups: [
      listFieldAliases('reorder_qty', 'order quantity, minimum order qty'),
    ],
  },
  {
    field: 'is_stocked',
    kind: 'text',
    aliasGroups: [
      listFieldAliases(
        'is_stocked',
        'stocked, maintain stock, track inventory, product type, item type, type',
      ),
    ],
  },
  {
    field: 'supplier',
    kind: 'text',
    aliasGroups: [
      listFieldAliases(
        'supplier',
        'vendor, preferred vendor, preferred supplier, default supplier, supplier name',
      ),
    ],
  },
  {
    field: 'warranty_months',
    kind: 'number',
    aliasGroups: [listFieldAliases('warranty_months', 'months of warranty')],
  },
  {
    field: 'archived_at',
    kind: 'text',
    aliasGroups: [listFieldAliases('archived_at', 'disabled')],
  },
];
