import { MAX_OBSERVATION_MS } from "@shared/rules/observation";
import { toTimestamp } from "@shared/rules/time";
import {
  createSuspensionEndpoint,
  endSuspensionEndpoint,
  listSuspensionsEndpoint,
  type Suspension,
} from "@shared/schemas/suspensions";

import { endSuspensions, insertSuspension, listSuspensions } from "./suspensions";
import { toSinglePage } from "../../db/pagination";
import { requireRow } from "../../db/requireRow";
import { suspensions } from "../../db/schema";
import { defineRoute, getWriteStatus } from "../../http/defineRoute";
import { type Change, recordChange } from "../changeLog/auditLog";
import { runChange } from "../changeLog/changes";

function buildChange(action: "created" | "archived", { id, ...values }: Suspension): Change {
  return { entity: "suspension", entityId: id, action, summary: values.reason, newValues: values };
}

export const suspensionRoutes = [
  // A stay that began during a past suspension does not count that time.
  defineRoute(listSuspensionsEndpoint, async ({ db }) =>
    toSinglePage(await listSuspensions(db, toTimestamp(Date.now() - MAX_OBSERVATION_MS))),
  ),

  defineRoute(createSuspensionEndpoint, ({ body, response, ...routeContext }) =>
    runChange(routeContext, async (context) => {
      const isFirstWrite = await insertSuspension(context.db, body);
      if (isFirstWrite) await recordChange(context, buildChange("created", body));
      response.status(getWriteStatus(isFirstWrite));
      return body;
    }),
  ),

  defineRoute(endSuspensionEndpoint, ({ params, ...routeContext }) =>
    runChange(routeContext, async (context) => {
      await requireRow(context.db, suspensions, params.id);
      const [suspension] = await endSuspensions(context.db, [params.id]);
      if (suspension) await recordChange(context, buildChange("archived", suspension));
    }),
  ),
];
