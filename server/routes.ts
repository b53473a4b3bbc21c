import { agentRoutes } from "./features/agents/routes";
import { authRoutes } from "./features/auth/routes";
import { cachedListRoutes } from "./features/cachedLists/routes";
import { chargeRoutes } from "./features/charges/routes";
import { consoleRoutes } from "./features/console/routes";
import { deviceRoutes } from "./features/devices/routes";
import { diagnosticRoutes } from "./features/diagnostics/routes";
import { disputeRoutes } from "./features/disputes/routes";
import { healthRoutes } from "./features/health/routes";
import { importRoutes } from "./features/imports/routes";
import { ingestRoutes } from "./features/ingest/routes";
import { locationRoutes } from "./features/locations/routes";
import { observationRoutes } from "./features/observations/routes";
import { photoRoutes } from "./features/photos/routes";
import { pinRoutes } from "./features/pins/routes";
import { printRoutes } from "./features/prints/routes";
import { queueRoutes } from "./features/queue/routes";
import { reportRoutes } from "./features/reports/routes";
import { reviewRoutes } from "./features/reviews/routes";
import { shiftRoutes } from "./features/shifts/routes";
import { vehicleRoutes } from "./features/vehicles/routes";
import type { Route } from "./http/defineRoute";

/** Every API route, in matching order. */
export const routes: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...cachedListRoutes,
  ...vehicleRoutes,
  ...shiftRoutes,
  ...chargeRoutes,
  ...photoRoutes,
  ...printRoutes,
  ...observationRoutes,
  ...pinRoutes,
  ...queueRoutes,
  ...deviceRoutes,
  ...locationRoutes,
  ...diagnosticRoutes,
  ...agentRoutes,
  ...disputeRoutes,
  ...reviewRoutes,
  ...reportRoutes,
  ...consoleRoutes,
  ...importRoutes,
  ...ingestRoutes,
];
