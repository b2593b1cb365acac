export * from './colors';
export * from './libraryThemes';
export * from './spacing';
export * from './typography';
export * from './useColors';
