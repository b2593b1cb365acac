import type { QueueEffect } from './defineEffect';

export const hrEffects: QueueEffect[] = [];
