import { screen, waitFor } from "@testing-library/react-native";

import { formatDay } from "@shared/format/time";
import { addCalendarDays, getLocalDay, HOUR_MS, MINUTE_MS } from "@shared/rules/time";
import { getDisputeEndpoint } from "@shared/schemas/disputes";
import { createLocationsEndpoint } from "@shared/schemas/locations";

import { buildFix, insertShift } from "../factories/activity";
import { openDispute } from "../factories/decisions";
import { getTimestampFromNow } from "../factories/entities";
import { createTestOperator, type TestOperator } from "../factories/testOperator";
import { getMapProps } from "../fakes/FakeViews";
import { enterText, pressControl, pressTab, renderApp } from "../support/renderApp";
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

/** Pages through the open calendar with `pageButton` until it shows `day`, and presses that day. */
async function pressCalendarDay(day: string, pageButton: "Prev" | "Next"): Promise<void> {
  await screen.findByRole("button", { name: pageButton });
  while (!screen.queryByRole("button", { name: formatDay(day, "MMMM") })) {
    await pressControl(pageButton);
  }
  await pressControl(formatDay(day, "d"));
}

it("acceptance check 11: cancelling a dispute with a note cancels it and its charge", async () => {
  const operator = await createTestOperator(server);
  const { supervisor } = operator;
  const charge = await operator.insertCharge();
  const id = await openDispute(operator.db, charge.id);
  await renderApp(createRealApiDevice(server, operator, supervisor));
  await pressTab("Supervisor");
  await pressControl("Disputes, 1 open");
  await pressControl(new RegExp(charge.plate));
  await enterText("Decision note", "The receipt is valid.");

  await pressControl("Cancel charge");
  await pressControl("Send decision");

  expect(await screen.findByText("Charge cancelled")).toBeOnTheScreen();
  const { body } = await waitFor(() =>
    supervisor.callEndpoint(getDisputeEndpoint, { params: { id } }),
  );
  expect(body).toMatchObject({
    status: "cancelled",
    note: "The receipt is valid.",
    charge: { status: "cancelled" },
  });
});

it("acceptance check 12: exporting a range of 120 days shows a validation error", async () => {
  const operator = await createTestOperator(server);
  const services = createRealApiDevice(server, operator, operator.supervisor);
  const downloadFile = jest.spyOn(services.fileSharing, "downloadFile");
  const today = getLocalDay(Date.now(), operator.timeZone);
  await renderApp(services);
  await pressTab("Supervisor");
  await pressControl("Reports");
  await pressControl("Dates");
  await pressCalendarDay(addCalendarDays(today, -119), "Prev");
  await pressCalendarDay(today, "Next");
  await pressControl("Apply");

  await pressControl("Export CSV");

  expect(
    screen.getByText("A report covers at most 92 days. This range has 120."),
  ).toBeOnTheScreen();
  expect(downloadFile).not.toHaveBeenCalled();
});
