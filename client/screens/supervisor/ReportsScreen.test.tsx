import { screen, waitFor } from "@testing-library/react-native";
import { noop } from "es-toolkit";

import {
  exportChargesEndpoint,
  getReportSummaryEndpoint,
  type ReportSummary,
} from "@shared/schemas/reports";
import { pressControl, renderApp } from "@test/support/renderApp";
import { createFakeApiDevice } from "@test/support/testDevice";

const SUMMARY: ReportSummary = {
  warningCount: 0,
  chargeCount: 3,
  archivedZones: [],
  countsByStatus: { issued: 2, cancelled: 1 },
  amounts: [{ currency: "GBP", amountMinor: 14_000 }],
  days: [
    { day: "2026-07-01", chargeCount: 1 },
    { day: "2026-07-02", chargeCount: 2 },
  ],
  violations: [{ violationCode: "05", violationDescription: "Paid time expired", chargeCount: 3 }],
};

async function showReports() {
  const { api, services } = createFakeApiDevice({ user: { role: "supervisor" } });
  api.setHandler(getReportSummaryEndpoint, () => SUMMARY);
  api.setHandler(exportChargesEndpoint, ({ query }) => `Charges of zone ${query.zoneId}`);
  await renderApp(services, { route: { name: "Reports" } });
  return { api, services };
}

describe("Reports", () => {
  it("shows the totals and both charts", async () => {
    await showReports();

    expect(await screen.findByText("£140.00 after cancellations")).toBeOnTheScreen();
    expect(screen.getByLabelText("2 July: 2 charges")).toBeOnTheScreen();
    expect(screen.getByLabelText("05 · Paid time expired: 3, 100%")).toBeOnTheScreen();
  });

  it("shares the CSV of the chosen zone", async () => {
    const { api, services } = await showReports();
    const { zone } = api.data;
    await pressControl("Zone: All zones");
    await pressControl(zone.name, "radio");

    await pressControl("Export CSV");

    await waitFor(() =>
      expect(services.fileSharing.sharedFiles).toMatchObject([
        { content: `Charges of zone ${zone.id}` },
      ]),
    );
  });

  it("shares nothing after the export is cancelled", async () => {
    const { api, services } = await showReports();
    api.setFault(exportChargesEndpoint, { type: "delay", until: new Promise(noop) });
    await pressControl("Export CSV");

    await pressControl("Cancel export");

    await screen.findByRole("button", { name: "Export CSV" });
    expect(services.fileSharing.sharedFiles).toEqual([]);
  });

  it("reports a failed export", async () => {
    const { api } = await showReports();
    api.setFault(exportChargesEndpoint, { type: "unreachable" });

    await pressControl("Export CSV");

    expect(await screen.findByText(/^Couldn't export the report/)).toBeOnTheScreen();
  });
});
