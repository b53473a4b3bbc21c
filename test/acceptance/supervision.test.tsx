import { waitFor } from "@testing-library/react-native";

import { HOUR_MS, MINUTE_MS } from "@shared/rules/time";
import { createLocationsEndpoint } from "@shared/schemas/locations";

import { buildFix, insertShift } from "../factories/activity";
import { getTimestampFromNow } from "../factories/entities";
import { createTestOperator, type TestOperator } from "../factories/testOperator";
import { getMapProps } from "../fakes/FakeViews";
import { pressTab, renderApp } from "../support/renderApp";
import { setUpTestServer } from "../support/setUpTestServer";
import { createRealApiDevice } from "../support/testDevice";

const server = setUpTestServer();

async function createAgentOnDuty(operator: TestOperator, name: string, fixAgeMs: number) {
  const agent = await operator.createUser({ name });
  await insertShift(operator.db, agent.id, getTimestampFromNow(-HOUR_MS));
  const locations = [buildFix(getTimestampFromNow(-fixAgeMs))];
  await agent.callEndpoint(createLocationsEndpoint, { body: { locations } });
}

it("acceptance check 10: an agent's marker is grey more than 5 minutes after their last update", async () => {
  const operator = await createTestOperator(server);
  await createAgentOnDuty(operator, "Grace Bennett", 6 * MINUTE_MS);
  await createAgentOnDuty(operator, "Tom Reilly", MINUTE_MS);
  await renderApp(createRealApiDevice(server, operator, operator.supervisor));

  await pressTab("Supervisor");

  await waitFor(() =>
    expect(getMapProps().markers).toMatchObject([
      { label: "GB", tone: "foregroundMuted" },
      { label: "TR", tone: "primary" },
    ]),
  );
});
