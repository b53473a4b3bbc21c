import { isNull } from "drizzle-orm";
import { pick } from "es-toolkit";

import {
  ingestDisputesEndpoint,
  ingestFlagsEndpoint,
  ingestPaymentSessionsEndpoint,
  ingestPermitsEndpoint,
  listIngestZonesEndpoint,
} from "@shared/schemas/ingest";

import { defineBatchRoute } from "./batch";
import { ingestChargeRoutes } from "./charges";
import { storeDisputes } from "./disputes";
import { storeFlags, storePaymentSessions, storePermits } from "./records";
import { zones } from "../db/schema";
import { defineRoute } from "../http/defineRoute";

const zoneFields = pick(zones, ["id", "name", "providerCodes"]);

export const ingestRoutes = [
  defineRoute(listIngestZonesEndpoint, async ({ db }) => ({
    items: await db.select(zoneFields, zones, isNull(zones.archivedAt)).orderBy(zones.name),
    cursor: null,
    hasMore: false,
  })),
  defineBatchRoute(ingestPaymentSessionsEndpoint, "payment_session", storePaymentSessions),
  defineBatchRoute(ingestPermitsEndpoint, "permit", storePermits),
  defineBatchRoute(ingestFlagsEndpoint, "flag", storeFlags),
  defineBatchRoute(ingestDisputesEndpoint, "dispute", storeDisputes),
  ...ingestChargeRoutes,
];
