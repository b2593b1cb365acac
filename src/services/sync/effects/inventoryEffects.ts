import type { QueueEffect } from './defineEffect';

export const inventoryEffects: QueueEffect[] = [];
