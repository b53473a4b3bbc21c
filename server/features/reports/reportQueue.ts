import { OperatorQueue } from "../../http/OperatorQueue";

/** The options of a route that reads many rows. */
export const REPORT_ROUTE_OPTIONS = {
  queue: new OperatorQueue({ maxRunningCount: 2, maxWaitingCount: 50 }),
};
