import type { QueueEffect } from './defineEffect';

export const projectEffects: QueueEffect[] = [];
