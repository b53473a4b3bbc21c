import { consoleRoutes } from "./console/routes";
import { authRoutes } from "./features/accounts/routes";
import { agentRoutes } from "./features/agents/routes";
import { disputeRoutes } from "./features/cases/disputes/routes";
import { reviewRoutes } from "./features/cases/reviews/routes";
import { attachmentRoutes } from "./features/charges/attachments/routes";
import { chargeRoutes } from "./features/charges/routes";
import { checkRoutes } from "./features/checks/routes";
import { diagnosticRoutes } from "./features/diagnostics/routes";
import { healthRoutes } from "./features/health/routes";
import { locationRoutes } from "./features/locations/routes";
import { observationRoutes } from "./features/observations/routes";
import { photoRoutes } from "./features/photos/routes";
import { queueRoutes } from "./features/queue/routes";
import { reportRoutes } from "./features/reports/routes";
import { shiftRoutes } from "./features/shifts/routes";
import { pinRoutes } from "./features/sweep/routes";
import { cachedListRoutes } from "./features/sync/cachedLists/routes";
import { changeRoutes } from "./features/sync/changes/routes";
import { deviceRoutes } from "./features/sync/devices/routes";
import { timelineRoutes } from "./features/timeline/routes";
import { coverageRoutes } from "./features/visits/routes";
import { suspensionRoutes } from "./features/zones/routes";
import { listCallerRoutes, type Route } from "./http/defineRoute";
import { importRoutes } from "./imports/routes";
import { ingestRoutes } from "./ingest/routes";

/** Every API route, in matching order. */
export const routes: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...changeRoutes,
  ...cachedListRoutes,
  ...suspensionRoutes,
  ...checkRoutes,
  ...shiftRoutes,
  ...chargeRoutes,
  ...photoRoutes,
  ...attachmentRoutes,
  ...observationRoutes,
  ...pinRoutes,
  ...queueRoutes,
  ...deviceRoutes,
  ...locationRoutes,
  ...diagnosticRoutes,
  ...agentRoutes,
  ...timelineRoutes,
  ...disputeRoutes,
  ...reviewRoutes,
  ...reportRoutes,
  ...coverageRoutes,
  ...consoleRoutes,
  ...importRoutes,
  ...ingestRoutes,
].flatMap(listCallerRoutes);
