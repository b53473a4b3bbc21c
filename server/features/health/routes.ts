import { getHealthEndpoint } from "@shared/schemas/health";

import { defineRoute } from "../../http/defineRoute";
import { HttpError } from "../../http/HttpError";

export const healthRoutes = [
  defineRoute(getHealthEndpoint, async ({ unscopedDatabase, logger }) => {
    try {
      await unscopedDatabase.$client.query("select 1");
    } catch (error) {
      logger.error({ err: error }, "Health check failed");
      throw new HttpError(503, "database_unavailable", "The database does not answer");
    }
  }),
];
