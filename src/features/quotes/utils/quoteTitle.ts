import type { TFunction } from 'i18next';
import type { Quote } from '../../../types';

export function getQuoteTitle(quote: Quote, t: TFunction): string {
  return (
    quote.number ??
    t(quote.status === 'draft' ? 'quotes.draftTitle' : 'quotes.numberPending')
  );
}
