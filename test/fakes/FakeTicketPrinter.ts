export class FakeTicketPrinter {}
