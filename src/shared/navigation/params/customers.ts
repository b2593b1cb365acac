export type CustomerParams = {
  CustomerDetail: { customerId: string };
  /** newCustomerId is the ID to save a new customer with. The form then returns to its caller instead of opening the customer. */
  CustomerForm: { customerId?: string; newCustomerId?: string } | undefined;
};
