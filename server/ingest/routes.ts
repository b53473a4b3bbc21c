import { json } from "express";

import {
  ingestDisputesEndpoint,
  ingestFlagsEndpoint,
  ingestPaymentSessionsEndpoint,
  ingestPermitsEndpoint,
  listIngestZonesEndpoint,
} from "@shared/schemas/ingest";

import { ingestBatch } from "./batch";
import { storeDisputes } from "./disputes";
import { storeFlags, storePaymentSessions, storePermits } from "./records";
import { listCurrentZoneNames } from "../features/zones/zoneNames";
import { defineRoute } from "../http/defineRoute";

/** Fits a full batch of long statements, or of permits for many zones. */
const BATCH_OPTIONS = { bodyParser: json({ limit: "10mb" }) };

export const ingestRoutes = [
  defineRoute(listIngestZonesEndpoint, async ({ db }) => ({
    items: await listCurrentZoneNames(db),
    cursor: null,
    hasMore: false,
  })),

  defineRoute(
    ingestPaymentSessionsEndpoint,
    ({ db, body }) => ingestBatch(db, "payment_session", body.items, storePaymentSessions),
    BATCH_OPTIONS,
  ),

  defineRoute(
    ingestPermitsEndpoint,
    ({ db, body }) => ingestBatch(db, "permit", body.items, storePermits),
    BATCH_OPTIONS,
  ),

  defineRoute(
    ingestFlagsEndpoint,
    ({ db, body }) => ingestBatch(db, "flag", body.items, storeFlags),
    BATCH_OPTIONS,
  ),

  defineRoute(
    ingestDisputesEndpoint,
    ({ db, body }) => ingestBatch(db, "dispute", body.items, storeDisputes),
    BATCH_OPTIONS,
  ),
];
