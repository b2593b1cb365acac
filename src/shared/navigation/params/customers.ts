export type CustomerParams = {
  CustomerDetail: { customerId: string };
  CustomerForm: { customerId?: string } | undefined;
};
