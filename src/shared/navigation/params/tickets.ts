export type TicketParams = {
  TicketList: { filter?: 'open' | 'mine' } | undefined;
  TicketDetail: { ticketId: string };
  TicketForm:
    { ticketId?: string; customerId?: string; projectId?: string } | undefined;
  ExistingSystemForm: { ticketId: string; customerId: string };
};
