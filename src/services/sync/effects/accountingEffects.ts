import type { QueueEffect } from './defineEffect';

export const accountingEffects: QueueEffect[] = [];
