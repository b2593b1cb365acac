import type { QueueEffect } from './defineEffect';

export const taskEffects: QueueEffect[] = [];
