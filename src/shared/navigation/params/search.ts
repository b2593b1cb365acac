export type SearchParams = {
  Search: undefined;
};
