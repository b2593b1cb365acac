export { TicketRow } from './components/TicketRow';
export { ticketRoutes } from './routes';
