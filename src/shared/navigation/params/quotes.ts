export type QuoteParams = {
  QuoteList:
    { filter?: 'open' | 'followUpDue' | 'awaitingProject' } | undefined;
  QuoteDetail: { quoteId: string };
  QuoteForm:
    { quoteId?: string; customerId?: string; projectId?: string } | undefined;
};
