export type ImportParams = {
  Import: { table: 'customers' | 'items' };
};
