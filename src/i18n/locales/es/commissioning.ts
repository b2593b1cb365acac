import type { commissioning as english } from '../en/commissioning';

export const commissioning: typeof english = {};
