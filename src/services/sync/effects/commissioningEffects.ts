import { calculateWarrantyEnd } from '../../../domain/equipment';
import { defineEffect } from './defineEffect';

/** Dates a new unit's warranty. A replacement is queued with its predecessor's warranty_end, which it keeps. */
const warrantyEffect = defineEffect({
  table: 'equipment',
  requiredTables: ['items'],
  apply(context, previous, unit) {
    if (
      previous ||
      !unit?.installed_on ||
      context.change.localValues?.warranty_end !== undefined
    ) {
      return;
    }
    const item = context.getRow('items', unit.item_id);
    context.putRow('equipment', {
      ...unit,
      warranty_end: calculateWarrantyEnd(
        unit.installed_on,
        item?.warranty_months ?? null,
      ),
    });
  },
});

export const commissioningEffects = [warrantyEffect];
