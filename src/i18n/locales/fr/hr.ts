import type { hr as english } from '../en/hr';

export const hr: typeof english = {};
