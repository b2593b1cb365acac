import Big from 'big.js';
import type { Item } from '../../../src/types';
import type { Site } from '../jobs';
import { FIRST_DAY, type Timeline } from '../Timeline';

const SOLAR_SUPPLIER = 'Front Range Solar Supply';
const ELECTRICAL_SUPPLIER = 'Peak Electrical';

const PANEL_KWP = '0.44';
const PANELS_PER_HYBRID_INVERTER = 24;
const PANELS_PER_COMMERCIAL_INVERTER = 68;

/** Each job's kit is ordered for it, so openingQty is also close to today's stock. */
type CatalogEntry = Partial<Item> & { openingQty: number };

// prettier-ignore
export const CATALOG = {
  'PNL-440': { name: '440 W mono panel', category: 'panel', unit_cost: '172', sale_price: '400', reorder_level: '120', reorder_qty: '180', warranty_months: 300, supplier: SOLAR_SUPPLIER, openingQty: 216 },
  'PNL-405-B': { name: '405 W all-black panel', category: 'panel', unit_cost: '164', sale_price: '380', reorder_level: '10', reorder_qty: '30', warranty_months: 300, supplier: SOLAR_SUPPLIER, openingQty: 74 },
  'INV-8K-H': { name: '8 kW hybrid inverter', category: 'inverter', unit_cost: '1480', sale_price: '2700', reorder_level: '4', reorder_qty: '6', warranty_months: 120, supplier: SOLAR_SUPPLIER, openingQty: 2 },
  'INV-25K': { name: '25 kW three-phase inverter', category: 'inverter', unit_cost: '2950', sale_price: '5200', reorder_level: '1', reorder_qty: '2', warranty_months: 120, supplier: SOLAR_SUPPLIER, openingQty: 5 },
  'BAT-10': { name: '10 kWh battery', category: 'battery', unit_cost: '3900', sale_price: '7400', reorder_level: '12', reorder_qty: '6', warranty_months: 120, supplier: SOLAR_SUPPLIER, openingQty: 7 },
  'MNT-R42': { name: 'Rail 4.2 m', category: 'mounting', unit_cost: '31.5', sale_price: '68', reorder_level: '40', reorder_qty: '100', supplier: SOLAR_SUPPLIER, openingQty: 246 },
  'MNT-MC': { name: 'Mid clamp', category: 'mounting', unit_cost: '1.85', sale_price: '4.5', reorder_level: '200', reorder_qty: '500', supplier: SOLAR_SUPPLIER, openingQty: 1010 },
  'MNT-TH': { name: 'Tile roof hook', category: 'mounting', unit_cost: '6.2', sale_price: '14', reorder_level: '60', reorder_qty: '120', supplier: SOLAR_SUPPLIER, openingQty: 420 },
  'CBL-6': { name: '6 mm² solar cable', category: 'cable', unit: 'm', unit_cost: '1.12', sale_price: '2.8', reorder_level: '300', reorder_qty: '1000', supplier: ELECTRICAL_SUPPLIER, openingQty: 842.5 },
  'CBL-MC4': { name: 'MC4 connector pair', category: 'cable', unit_cost: '2.4', sale_price: '6', reorder_level: '50', reorder_qty: '200', supplier: ELECTRICAL_SUPPLIER, openingQty: 58 },
  'ISO-DC': { name: 'DC isolator 32 A', category: 'other', unit_cost: '38', sale_price: '85', reorder_level: '10', reorder_qty: '20', supplier: ELECTRICAL_SUPPLIER, openingQty: 6 },
  'MTR-1': { name: 'Smart energy meter', category: 'other', unit_cost: '124', sale_price: '260', reorder_level: '5', reorder_qty: '15', supplier: ELECTRICAL_SUPPLIER, openingQty: 14 },
  'SVC-INST': { name: 'Installation, per panel', is_stocked: false, unit_cost: '0', sale_price: '330', supplier: null, openingQty: 0 },
  'SVC-PERMIT': { name: 'Design and permits', is_stocked: false, unit: 'job', unit_cost: '0', sale_price: '1850', supplier: null, openingQty: 0 },
} satisfies Record<string, CatalogEntry>;

export type Sku = keyof typeof CATALOG;
export type ItemIds = Record<Sku, string>;
export type KitLine = [sku: Sku, qty: number];

function getInverterSku({ panelCount }: Site): Sku {
  return panelCount > PANELS_PER_HYBRID_INVERTER ? 'INV-25K' : 'INV-8K-H';
}

/** Returns the system fields that a quote and its project share. */
export function describeSystem(site: Site) {
  return {
    site_address: site.address,
    system_kwp: Big(PANEL_KWP).times(site.panelCount).toFixed(),
    panel_count: site.panelCount,
    inverter_model: CATALOG[getInverterSku(site)].name,
  };
}

/** Returns the stocked items that the installation at site needs. */
export function listKit(site: Site): KitLine[] {
  const { panelCount, batteryCount = 0 } = site;
  const lines: KitLine[] = [
    ['PNL-440', panelCount],
    [
      getInverterSku(site),
      Math.ceil(panelCount / PANELS_PER_COMMERCIAL_INVERTER),
    ],
    ['BAT-10', batteryCount],
    ['MNT-R42', Math.ceil(panelCount / 2)],
    ['MNT-MC', panelCount * 2],
    ['CBL-6', panelCount * 3.5],
  ];
  return lines.filter(([, qty]) => qty > 0);
}

export async function seedCatalog(timeline: Timeline): Promise<ItemIds> {
  const editor = timeline.editAs('omar', FIRST_DAY);
  const idEntries = Object.entries(CATALOG).map(
    ([sku, { openingQty, ...item }]) => {
      const itemId = editor.insertRow('items', { ...item, sku });
      if (openingQty > 0) {
        editor.insertRow('stock_movements', {
          item_id: itemId,
          type: 'receive',
          qty: String(openingQty),
          note: 'Opening stock',
          at: editor.at,
        });
      }
      return [sku, itemId];
    },
  );
  await timeline.flush();
  return Object.fromEntries(idEntries);
}
