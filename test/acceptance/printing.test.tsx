import { screen, waitFor } from "@testing-library/react-native";

import { type Charge, listChargesEndpoint } from "@shared/schemas/charges";

import { TEST_PLATE } from "../factories/entities";
import { pairFakePrinter } from "../factories/printing";
import { createTestOperator, type TestUser } from "../factories/testOperator";
import { issueCharge, openReview } from "../support/issueFlow";
import { pressControl, pressTab, renderApp } from "../support/renderApp";
import { setUpTestServer } from "../support/setUpTestServer";
import { createRealApiDevice } from "../support/testDevice";

const server = setUpTestServer();

async function issueAndPrintWithPrinterOff() {
  const operator = await createTestOperator(server);
  const services = createRealApiDevice(server, operator, operator.officer);
  pairFakePrinter(services);
  services.printer.connectionFault = "unreachable";
  await renderApp(services, { isOnDuty: true });
  await openReview();
  await issueCharge();
  await pressControl("Print");
  return { officer: operator.officer, printer: services.printer };
}

/** Also waits for the photo, so that the server does not stop during its upload. */
function waitForServerCharge(officer: TestUser, expectedFields: Partial<Charge>): Promise<void> {
  return waitFor(async () => {
    const { body } = await officer.callEndpoint(listChargesEndpoint);
    expect(body.items).toMatchObject([{ ...expectedFields, photos: [expect.anything()] }]);
  });
}

it("acceptance check 7: Print with the printer off shows an error, and the charge stays issued", async () => {
  const { officer } = await issueAndPrintWithPrinterOff();

  expect(await screen.findByText("Error")).toBeOnTheScreen();
  await waitForServerCharge(officer, { status: "issued", printCount: 0 });
});

it("acceptance check 7: Reprint from History with the printer on again gives printCount 1", async () => {
  const { officer, printer } = await issueAndPrintWithPrinterOff();
  await screen.findByText("Error");
  await pressControl("Skip");
  await pressControl("Later");
  printer.connectionFault = null;

  await pressTab("History");
  await pressControl(new RegExp(TEST_PLATE));
  await pressControl("Print");
  await pressControl("Print");

  expect(await screen.findByText("1 print")).toBeOnTheScreen();
  await waitForServerCharge(officer, { status: "issued", printCount: 1 });
});
