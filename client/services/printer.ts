export type TicketPrinter = object;
