import { withTimeout } from "es-toolkit";

import { SECOND_MS } from "@shared/rules/time";
import { getHealthEndpoint } from "@shared/schemas/health";

import { defineRoute } from "../../http/defineRoute";
import { HttpError } from "../../http/HttpError";

const HEALTH_TIMEOUT_MS = 3 * SECOND_MS;

export const healthRoutes = [
  defineRoute(getHealthEndpoint, async ({ unscopedDatabase, photoStorage, logger }) => {
    async function checkDependency(
      name: "database" | "media",
      check: () => Promise<unknown>,
    ): Promise<void> {
      try {
        await withTimeout(check, HEALTH_TIMEOUT_MS);
      } catch (error) {
        logger.error({ err: error }, "Health check failed");
        throw new HttpError(503, `${name}_unavailable`, `The ${name} check failed`);
      }
    }

    await Promise.all([
      checkDependency("database", () => unscopedDatabase.$client.query("select 1")),
      checkDependency("media", photoStorage.checkStorage),
    ]);
  }),
];
