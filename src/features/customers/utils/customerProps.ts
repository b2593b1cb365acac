import type { Customer } from '../../../types';

/** The props of the customer detail's header, menu and tabs. */
export interface CustomerProps {
  customer: Customer;
}
