export type * from './generated/types.gen';
export * from './generated/zod.gen';
export * from './fieldSchemas';
export type * from './rows';
