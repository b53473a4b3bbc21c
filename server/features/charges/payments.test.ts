import { randomUUID } from "node:crypto";

import { range } from "es-toolkit";

import { formatReference, getChargeReference } from "@shared/rules/chargeReference";
import { DAY_MS, getLocalDay, toTimestamp } from "@shared/rules/time";
import {
  cancelChargeEndpoint,
  type ChargeNotice,
  createChargeEndpoint,
  getChargeEndpoint,
} from "@shared/schemas/charges";
import {
  exportFilteredChargesEndpoint,
  recordPaymentEndpoint,
} from "@shared/schemas/console/charges";
import { undoImportEndpoint } from "@shared/schemas/console/imports";
import { ingestChargePaymentsEndpoint, listChargeChangesEndpoint } from "@shared/schemas/ingest";
import { getVehicleEndpoint } from "@shared/schemas/vehicles";
import { importContent } from "@test/factories/console";
import { openDispute } from "@test/factories/decisions";
import { getTimestampFromNow } from "@test/factories/entities";
import { createTestOperator, type TestOperator } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";
import { createTestClient, type TestClient } from "@test/support/testClient";

import { getChargePath } from "../operators/portalPaths";

const server = setUpTestServer();

let operator: TestOperator;
let charge: ChargeNotice;

beforeEach(async () => {
  operator = await createTestOperator(server, {
    paymentUrl: "https://pay.example/?r={reference}&a={amount}",
  });
  charge = await operator.insertCharge({
    amountMinor: 10_000,
    discountPercent: 40,
    discountDays: 14,
    issuedAt: getTimestampFromNow(-40 * DAY_MS),
  });
});

function recordPayment(
  amountMinor: number,
  { ageDays = 0, id = randomUUID(), params = charge } = {},
) {
  const body = {
    id,
    amountMinor,
    paidAt: toTimestamp(Date.parse(charge.issuedAt) + (40 - ageDays) * DAY_MS),
  };
  return operator.administrator.callEndpoint(recordPaymentEndpoint, { params, body });
}

async function fetchCharge() {
  return (await operator.officer.callEndpoint(getChargeEndpoint, { params: charge })).body;
}

async function fetchPortalPage() {
  return (
    await createTestClient(server.url).http.get<string>(getChargePath(operator.slug, charge.id))
  ).data;
}

function cancelCharge(id = randomUUID()) {
  return operator.supervisor.callEndpoint(cancelChargeEndpoint, {
    params: charge,
    body: { id, note: "Goodwill" },
  });
}

describe("a payment from the form", () => {
  it("has the discount of the day on which it was paid", async () => {
    expect((await recordPayment(6000, { ageDays: 38 })).body).toMatchObject({
      balanceMinor: 0,
      arrears: null,
    });
  });

  it("is stored once when it is repeated", async () => {
    const id = randomUUID();
    await Promise.all(range(5).map(() => recordPayment(1000, { id })));

    expect((await fetchCharge()).balanceMinor).toBe(9000);
  });

  it("settles the charge together with simultaneous payments", async () => {
    await Promise.all(range(5).map(() => recordPayment(2000)));

    expect((await fetchCharge()).paidAt).not.toBeNull();
  });

  it("becomes a refund due when the charge is cancelled", async () => {
    await recordPayment(10_000);

    expect((await cancelCharge()).body).toMatchObject({ refundDueMinor: 10_000, balanceMinor: 0 });
  });
});

describe("arrears", () => {
  it("are absent for an operator that records no payments", async () => {
    expect((await fetchCharge()).arrears).toBeNull();
  });

  it("are counted in a vehicle check", async () => {
    await recordPayment(1000);
    const { body } = await operator.officer.callEndpoint(getVehicleEndpoint, { params: charge });

    expect(body.overdueCount).toBe(1);
  });

  it("are not overdue during a dispute", async () => {
    await recordPayment(1000);
    await openDispute(operator.db, charge.id);

    expect((await fetchCharge()).arrears).toBe("unpaid");
  });

  it("select the rows of the hand-over file", async () => {
    const unpaidCharge = await operator.insertCharge({ plate: "UN21PAD" });
    await openDispute(operator.db, (await operator.insertCharge()).id);
    await recordPayment(10_000);
    const { body } = await operator.administrator.callEndpoint(exportFilteredChargesEndpoint, {
      query: { condition: "recoverable" },
    });

    expect(body.trim().split("\n").slice(1)).toEqual([expect.stringContaining(unpaidCharge.plate)]);
  });
});

describe("the portal", () => {
  it("puts the reference and the balance in the Pay link", async () => {
    await recordPayment(2550);

    expect(await fetchPortalPage()).toContain(
      `r=${formatReference(getChargeReference(charge.id))}&amp;a=74.50`,
    );
  });

  it("has no Pay link for a paid charge", async () => {
    await recordPayment(10_000);

    expect(await fetchPortalPage()).not.toContain("pay.example");
  });
});

describe("a cancellation", () => {
  it("succeeds again with the same id", async () => {
    const id = randomUUID();
    await cancelCharge(id);

    expect((await cancelCharge(id)).body.cancelledByName).toBe(operator.supervisor.name);
  });

  it("is refused after another one", async () => {
    await cancelCharge();

    expect((await cancelCharge()).error.code).toBe("charge_cancelled");
  });

  it("closes the review of the remaining duplicate", async () => {
    const notice = operator.buildNotice({ issuedAt: charge.issuedAt });
    await operator.officer.callEndpoint(createChargeEndpoint, { body: notice });
    await cancelCharge();
    const { body } = await operator.officer.callEndpoint(getChargeEndpoint, { params: notice });

    expect(body.reviews).toMatchObject([{ reason: "duplicate_charge", status: "confirmed" }]);
  });
});

describe("a back office", () => {
  let client: TestClient;

  beforeEach(async () => {
    client = await operator.createIngestClient(["charges"]);
  });

  function sendPayment() {
    const item = {
      externalId: "T1",
      reference: formatReference(getChargeReference(charge.id)),
      amountMinor: 1000,
      paidAt: charge.issuedAt,
    };
    return client.callEndpoint(ingestChargePaymentsEndpoint, { body: { items: [item] } });
  }

  async function fetchChanges(cursor?: string) {
    return (await client.callEndpoint(listChargeChangesEndpoint, { query: { cursor } })).body;
  }

  it("can repeat a payment", async () => {
    await sendPayment();
    await sendPayment();

    expect((await fetchCharge()).payments).toHaveLength(1);
  });

  it("receives only the charges that changed since its cursor", async () => {
    await operator.insertCharge();
    const { cursor } = await fetchChanges();
    await sendPayment();

    expect((await fetchChanges(cursor)).items).toMatchObject([
      { id: charge.id, balanceMinor: 9000 },
    ]);
  });
});

describe("a payment file", () => {
  function importPayments(...rows: string[]) {
    const reference = formatReference(getChargeReference(charge.id));
    const day = getLocalDay(Date.now(), operator.timeZone);
    const lines = [
      "PCN,Date paid,Amount,Transaction ID",
      ...rows.map((row) => `${reference},${day},${row}`),
    ];
    return importContent(operator.administrator, "charge-payments", lines.join("\n"));
  }

  it("reads an amount in brackets as a refund", async () => {
    await importPayments("£30.00,T1", "(10.00),T2");

    expect((await fetchCharge()).balanceMinor).toBe(8000);
  });

  it("adds nothing for the rows of an overlapping earlier file", async () => {
    await importPayments("30,T1");
    await importPayments("30,T1", "20,T2");

    expect((await fetchCharge()).balanceMinor).toBe(5000);
  });

  it("keeps a payment whose id a later refund quotes", async () => {
    await importPayments("30,T1");
    await importPayments("-10,T1");

    expect((await fetchCharge()).balanceMinor).toBe(8000);
  });

  it("refuses equal rows without a transaction id, which can be one payment or two", async () => {
    const { error } = await importPayments("30,", "30,");

    expect(JSON.stringify(error)).toMatch(/Row 3.*give each a transaction ID/);
  });

  it("counts equal amounts with different transaction ids", async () => {
    await importPayments("30,T1", "30,T2");

    expect((await fetchCharge()).balanceMinor).toBe(4000);
  });

  it("can be undone", async () => {
    const { body } = await importPayments("100,T1");
    await operator.administrator.callEndpoint(undoImportEndpoint, {
      params: { id: body.importId },
    });

    expect(await fetchCharge()).toMatchObject({ balanceMinor: 10_000, paidAt: null });
  });
});
