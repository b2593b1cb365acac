export const accounting = {};
