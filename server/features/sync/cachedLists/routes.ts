import {
  listPaymentSessionsEndpoint,
  listPermitsEndpoint,
  listViolationCodesEndpoint,
  listWhitelistEntriesEndpoint,
  listZonesEndpoint,
} from "@shared/schemas/cachedLists";

import {
  paymentSessionList,
  permitList,
  violationCodeList,
  whitelistEntryList,
  zoneList,
} from "./lists";
import { listChanges } from "./queries";
import { defineRoute } from "../../../http/defineRoute";

export const cachedListRoutes = [
  defineRoute(listZonesEndpoint, ({ db, query }) => listChanges(db, zoneList, query.cursor)),
  defineRoute(listViolationCodesEndpoint, ({ db, query }) =>
    listChanges(db, violationCodeList, query.cursor),
  ),
  defineRoute(listPermitsEndpoint, ({ db, query }) => listChanges(db, permitList, query.cursor)),
  defineRoute(listWhitelistEntriesEndpoint, ({ db, query }) =>
    listChanges(db, whitelistEntryList, query.cursor),
  ),
  defineRoute(listPaymentSessionsEndpoint, ({ db, query }) =>
    listChanges(db, paymentSessionList, query.cursor),
  ),
];
