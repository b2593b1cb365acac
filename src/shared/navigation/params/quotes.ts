export type QuoteParams = {
  QuoteList:
    { filter?: 'open' | 'followUpDue' | 'awaitingProject' } | undefined;
  QuoteDetail: { quoteId: string };
  /** projectId starts a variation, and sourceQuoteId a copy. */
  QuoteForm:
    | {
        quoteId?: string;
        customerId?: string;
        projectId?: string;
        sourceQuoteId?: string;
      }
    | undefined;
  QuoteSignature: { quoteId: string };
  MilestoneForm: { projectId: string; milestoneId?: string };
};
