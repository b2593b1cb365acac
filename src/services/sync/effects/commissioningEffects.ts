import type { QueueEffect } from './defineEffect';

export const commissioningEffects: QueueEffect[] = [];
