import { apiKeyRoutes } from "./routes/apiKeys";
import { auditEntryRoutes } from "./routes/auditEntries";
import { consoleAuthRoutes } from "./routes/auth";
import { authorisationVersionRoutes } from "./routes/authorisationVersions";
import { consoleChargeRoutes } from "./routes/charges";
import { emailRoutes } from "./routes/emails";
import { flagRoutes } from "./routes/flags";
import { importHistoryRoutes } from "./routes/imports";
import { operatorRoutes } from "./routes/operator";
import { overviewRoutes } from "./routes/overview";
import { paymentSessionRoutes } from "./routes/paymentSessions";
import { permitRoutes } from "./routes/permits";
import { consoleSuspensionRoutes } from "./routes/suspensions";
import { userRoutes } from "./routes/users";
import { violationCodeRoutes } from "./routes/violationCodes";
import { whitelistRoutes } from "./routes/whitelist";
import { zoneRoutes } from "./routes/zones";
import type { Route } from "../http/defineRoute";

export const consoleRoutes: Route[] = [
  ...consoleAuthRoutes,
  ...overviewRoutes,
  ...consoleChargeRoutes,
  ...userRoutes,
  ...zoneRoutes,
  ...consoleSuspensionRoutes,
  ...violationCodeRoutes,
  ...permitRoutes,
  ...whitelistRoutes,
  ...paymentSessionRoutes,
  ...authorisationVersionRoutes,
  ...flagRoutes,
  ...operatorRoutes,
  ...apiKeyRoutes,
  ...emailRoutes,
  ...importHistoryRoutes,
  ...auditEntryRoutes,
];
