import { act, screen, waitFor } from "@testing-library/react-native";
import { AxiosError, type AxiosInstance } from "axios";
import { omit } from "es-toolkit";

import { getRetryDelayMs } from "@/lib/outbox/retrySchedule";
import { activityEvents, charges, permits } from "@server/db/schema";
import { MINUTE_MS } from "@shared/rules/time";
import { createChargeEndpoint, listChargesEndpoint } from "@shared/schemas/charges";

import { buildPermit, TEST_PLATE } from "../factories/entities";
import { issueTestCharge } from "../factories/issuedCharge";
import { pairFakePrinter } from "../factories/printing";
import { createTestOperator } from "../factories/testOperator";
import {
  continueToCamera,
  continueToViolationStep,
  issueCharge,
  openReview,
  renderIssueStep,
  takePhotos,
} from "../support/issueFlow";
import { enterText, pressControl, pressTab, renderApp, renderTab } from "../support/renderApp";
import { setUpTestServer } from "../support/setUpTestServer";
import { createRealApiDevice } from "../support/testDevice";
import { getSession, startTestSession } from "../support/testRuntime";
import { waitUntil } from "../support/waitUntil";

const server = setUpTestServer();

async function enterPlateWithPermit() {
  const operator = await createTestOperator(server);
  await operator.db.insert(permits, buildPermit({ zoneIds: [operator.zone.id] }));
  const services = createRealApiDevice(server, operator, operator.officer);
  await renderIssueStep(services, operator, "plate", { plate: "" });
  await enterText("Plate", TEST_PLATE);
  await screen.findByText("Vehicle has valid authorisation");
  return operator;
}

/** Opens History, which lists a charge that was issued without signal. */
async function renderQueuedCharge() {
  const operator = await createTestOperator(server);
  const services = createRealApiDevice(server, operator, operator.officer);
  const runtime = await renderTab(services, "History", {
    seedSession: async (session) => {
      services.connectivity.setOnline(false);
      await issueTestCharge(session, omit(operator.buildNotice(), ["photoIds"]));
    },
  });
  return { operator, services, session: getSession(runtime) };
}

/** Also waits for the photo, so that the server does not stop during its upload. */
function waitForServerCharge({ officer }, expectedFields) {
  return waitFor(async () => {
    const { items } = (await officer.callEndpoint(listChargesEndpoint)).body;
    expect(items).toMatchObject([{ ...expectedFields, photos: [expect.anything()] }]);
  });
}

it("acceptance check 3: a valid permit blocks the flow while the override reason has 9 characters", async () => {
  await enterPlateWithPermit();

  await enterText("Override reason", "Wrong bay");

  expect(screen.getByText("Vehicle has valid authorisation")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();
});

it("acceptance check 3: an override reason of 10 characters allows Issue", async () => {
  const operator = await enterPlateWithPermit();

  await enterText("Override reason", "In the way");
  await continueToViolationStep();
  await continueToCamera();
  await takePhotos();
  await issueCharge();

  await waitForServerCharge(operator, { overrideReason: "In the way" });
});

it("acceptance check 4: Issue without a photo shows an error that requires one", async () => {
  const operator = await createTestOperator(server);
  const services = createRealApiDevice(server, operator, operator.officer);
  await renderIssueStep(services, operator, "evidence", { photos: [] });
  await pressControl("Close camera");

  await pressControl("Issue");

  expect(await screen.findByText("Take at least one photo")).toBeOnTheScreen();
});

it("acceptance check 5: a charge issued offline is pending on Home and queued in History", async () => {
  const operator = await createTestOperator(server);
  const services = createRealApiDevice(server, operator, operator.officer);
  await renderApp(services, { isOnDuty: true });
  await act(async () => services.connectivity.setOnline(false));

  await openReview();
  await issueCharge();
  await pressControl("Skip");
  await pressControl("Later");
  await act(async () => services.deviceClock.advanceTime(MINUTE_MS));

  expect(await screen.findByLabelText("Pending sync: 1")).toBeOnTheScreen();
  await pressTab("History");
  expect(await screen.findByRole("button", { name: "Waiting to sync" })).toHaveTextContent(
    /KL68XRT/,
  );
});

it("acceptance check 5: on reconnection the charge becomes issued and its photo uploads", async () => {
  const { operator, services } = await renderQueuedCharge();

  await act(async () => services.connectivity.setOnline(true));

  expect(await screen.findByRole("button", { name: "Issued" })).toHaveTextContent(/KL68XRT/);
  await waitForServerCharge(operator, { status: "issued" });
});

it("acceptance check 5: reconnection syncs at once during the 10-minute backoff", async () => {
  const { operator, services, session } = await renderQueuedCharge();
  for (const failedAttemptCount of [1, 2, 3]) {
    await act(async () => {
      services.deviceClock.advanceTime(getRetryDelayMs(failedAttemptCount));
      await session.outbox.sendDueItems();
    });
  }
  expect(session.outbox.getState().items[0]).toMatchObject({
    entity: { name: "charge" },
    attempts: 4,
  });

  await act(async () => services.connectivity.setOnline(true));

  await waitForServerCharge(operator, { status: "issued" });
});

/** Returns a list that receives the status of each POST /charges, the dropped one included. */
function dropFirstChargeResponse(httpClient: AxiosInstance): number[] {
  const statuses: number[] = [];
  httpClient.interceptors.response.use((response) => {
    const { method, url } = response.config;
    if (method !== createChargeEndpoint.method || url !== createChargeEndpoint.path) {
      return response;
    }
    statuses.push(response.status);
    if (statuses.length === 1) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK);
    return response;
  });
  return statuses;
}

it("acceptance check 6: an outbox item that is sent twice makes exactly one charge", async () => {
  const operator = await createTestOperator(server);
  const services = createRealApiDevice(server, operator, operator.officer);
  const statuses = dropFirstChargeResponse(services.httpClient);
  const session = await startTestSession(services);
  const notice = operator.buildNotice();
  await session.charges.issueCharge(notice, []);
  await waitUntil(() => expect(session.outbox.getState().items).toMatchObject([{ attempts: 1 }]));

  await session.syncNow();

  await waitUntil(() => expect(session.outbox.getState().items).toEqual([]));
  expect(statuses).toEqual([201, 200]);
  expect(await operator.db.select({ id: charges.id }, charges)).toEqual([{ id: notice.id }]);
  expect(await operator.db.select({ refId: activityEvents.refId }, activityEvents)).toEqual([
    { refId: notice.id },
  ]);
});

async function createDeviceWithPrinterOff() {
  const operator = await createTestOperator(server);
  const services = createRealApiDevice(server, operator, operator.officer);
  pairFakePrinter(services);
  services.printer.connectionFault = "unreachable";
  return { operator, services };
}

it("acceptance check 7: Print with the printer off shows an error, and the charge stays issued", async () => {
  const { operator, services } = await createDeviceWithPrinterOff();
  await renderIssueStep(services, operator, "evidence");
  await issueCharge();

  await pressControl("Print");

  expect(await screen.findByText("Error")).toBeOnTheScreen();
  await waitForServerCharge(operator, { status: "issued", printCount: 0 });
});

it("acceptance check 7: Reprint from History with the printer on again gives printCount 1", async () => {
  const { operator, services } = await createDeviceWithPrinterOff();
  await renderApp(services, { isOnDuty: true });
  await openReview();
  await issueCharge();
  await pressControl("Print");
  await screen.findByText("Error");
  await pressControl("Skip");
  await pressControl("Later");
  services.printer.connectionFault = null;

  await pressTab("History");
  await pressControl(new RegExp(TEST_PLATE));
  await pressControl("Print");
  await pressControl("Print");

  expect(await screen.findByText("1 print")).toBeOnTheScreen();
  await waitForServerCharge(operator, { status: "issued", printCount: 1 });
});
