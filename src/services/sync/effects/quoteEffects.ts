import type { QueueEffect } from './defineEffect';

export const quoteEffects: QueueEffect[] = [];
