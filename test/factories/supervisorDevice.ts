import { type Agent, listAgentsEndpoint, listLiveAgentsEndpoint } from "@shared/schemas/agents";
import { getTimelineEndpoint, type Timeline } from "@shared/schemas/timeline";

import { buildLiveAgent, buildTestTimeline } from "./activity";
import { getNoonTimeZone } from "./entities";
import { createFakeApiDevice } from "../support/testDevice";

/** A supervisor's phone, whose fake API has Tom Reilly on duty and `timeline` for every day. */
export function createSupervisorDevice({
  agents = [],
  timeline = buildTestTimeline([]),
}: { agents?: Agent[]; timeline?: Timeline } = {}): ReturnType<typeof createFakeApiDevice> {
  const { api, services } = createFakeApiDevice({ user: { role: "supervisor" } });
  const lastPage = { cursor: null, hasMore: false };
  const liveAgents = [buildLiveAgent()];

  api.data.operator.timeZone = getNoonTimeZone();
  api.setHandler(listAgentsEndpoint, () => ({ ...lastPage, items: agents }));
  api.setHandler(listLiveAgentsEndpoint, () => ({ ...lastPage, items: liveAgents }));
  api.setHandler(getTimelineEndpoint, () => timeline);
  return { api, services };
}
