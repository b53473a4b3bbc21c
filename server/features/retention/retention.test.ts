import { readdir } from "node:fs/promises";

import { sql } from "drizzle-orm";
import { filterAsync } from "es-toolkit";

import { DAY_MS, getLocalDay } from "@shared/rules/time";
import type { Operator } from "@shared/schemas/accounts";
import { createChargeEndpoint } from "@shared/schemas/charges";
import { permitEndpoints } from "@shared/schemas/console/authorisations";
import {
  eraseVehicleDataEndpoint,
  exportVehicleDataEndpoint,
} from "@shared/schemas/console/dataRequests";
import { updateOperatorEndpoint } from "@shared/schemas/console/operator";
import { decideDisputeEndpoint } from "@shared/schemas/disputes";
import { getReportSummaryEndpoint } from "@shared/schemas/reports";
import { insertRecords } from "@test/access/fixture";
import { buildDecision, openDispute, TEST_STATEMENT } from "@test/factories/decisions";
import { getTimestampFromNow, TEST_PLATE, ZONE_CENTRE } from "@test/factories/entities";
import { createTestOperator, type TestOperator } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";
import { createTestClient } from "@test/support/testClient";

import { retentionJob } from "./retentionJob";
import { requireRow } from "../../db/requireRow";
import { countRows } from "../../db/rows";
import { agentLocations, charges } from "../../db/schema";
import { getChargePath } from "../operators/portalPaths";
import { findPhoto } from "../photos/service";
const server = setUpTestServer();

let operator: TestOperator;

beforeEach(async () => {
  operator = await createTestOperator(server);
});

async function isErased({ id }: { id: string }) {
  return (await requireRow(operator.db, charges, id)).erasedAt !== null;
}

describe("the retention job", () => {
  const issuedAt = getTimestampFromNow(-100 * DAY_MS);

  async function applyRetention(body: Partial<Operator>) {
    await operator.administrator.callEndpoint(updateOperatorEndpoint, { body });
    await retentionJob.runJob({ ...server, db: operator.db });
  }

  it("erases nothing until a period is set", async () => {
    const charge = await operator.insertCharge({ issuedAt });
    await applyRetention({});

    expect(await isErased(charge)).toBe(false);
  });

  it("erases only the charges that are older than the period", async () => {
    const notices = [await operator.insertCharge({ issuedAt }), await operator.insertCharge()];
    await applyRetention({ chargeRetentionDays: 90 });

    expect(await Promise.all(notices.map(isErased))).toEqual([true, false]);
  });

  it("keeps an unpaid charge", async () => {
    const charge = await operator.insertCharge({ issuedAt });
    await applyRetention({ chargeRetentionDays: 90, paymentsRecordedFrom: issuedAt });

    expect(await isErased(charge)).toBe(false);
  });

  it("keeps a charge with an open dispute", async () => {
    const charge = await operator.insertCharge({ issuedAt });
    await openDispute(operator.db, charge.id);
    await applyRetention({ chargeRetentionDays: 90 });

    expect(await isErased(charge)).toBe(false);
  });

  it("keeps a charge whose dispute was decided within the period", async () => {
    const charge = await operator.insertCharge({ issuedAt });
    const params = { id: await openDispute(operator.db, charge.id) };
    await operator.supervisor.callEndpoint(decideDisputeEndpoint, {
      params,
      body: buildDecision("upheld"),
    });
    await applyRetention({ chargeRetentionDays: 90 });

    expect(await isErased(charge)).toBe(false);
  });

  it("keeps the photo that an erased correction shares with its original", async () => {
    const { chargeId, photoId } = await insertRecords(server, operator);
    await operator.insertCharge({ issuedAt, replacesChargeId: chargeId, photoIds: [photoId] });
    await applyRetention({ chargeRetentionDays: 90 });

    expect(await findPhoto(operator.db, photoId)).toBeDefined();
  });

  it("deletes only the fixes that are older than the period", async () => {
    const fixes = [issuedAt, getTimestampFromNow(0)].map((at) => ({
      ...ZONE_CENTRE,
      agentId: operator.officer.id,
      accuracyM: 5,
      at,
    }));
    await operator.db.insert(agentLocations, fixes);
    await applyRetention({ locationRetentionDays: 30 });

    expect(await countRows(operator.db, agentLocations)).toBe(1);
  });
});

describe("a data request", () => {
  const params = { plate: TEST_PLATE };
  const erasePlate = () =>
    operator.administrator.callEndpoint(eraseVehicleDataEndpoint, { params });

  /** Searches every column of every table that belongs to an operator. */
  async function listTablesWith(text: string) {
    const { rows } = await server.database
      .execute(sql`select table_name as name from information_schema.columns
      where table_schema = 'public' and column_name = 'operator_id'`);
    return filterAsync(
      rows.map(({ name }) => name),
      async (name) => {
        const { rowCount } = await server.database
          .execute(sql`select from ${sql.identifier(name)} as record
        where operator_id = ${operator.id} and strpos(record::text, ${text}) > 0`);
        return rowCount > 0;
      },
    );
  }

  it("exports the plate's records with the motorist's statement", async () => {
    await insertRecords(server, operator);
    const { body } = await operator.administrator.callEndpoint(exportVehicleDataEndpoint, {
      params,
    });

    expect(body).toMatchObject({
      charges: [{ statements: [{ statement: TEST_STATEMENT }] }],
      permits: [params],
      flags: [params],
    });
  });

  it.each([TEST_PLATE, TEST_STATEMENT])("erases %j from every table", async (text) => {
    const { permitId } = await insertRecords(server, operator);
    await operator.administrator.callEndpoint(permitEndpoints.update, {
      params: { id: permitId },
      body: { type: "Trade" },
    });
    await erasePlate();

    expect(await listTablesWith(text)).toEqual([]);
  });

  it("erases the photo files", async () => {
    const { photoId } = await insertRecords(server, operator);
    await erasePlate();

    expect(
      (await readdir(server.config.MEDIA_DIRECTORY, { recursive: true })).join(),
    ).not.toContain(photoId);
  });

  it("keeps the report's totals", async () => {
    await operator.insertCharge();
    const day = getLocalDay(Date.now(), operator.timeZone);
    const fetchSummary = async () =>
      (
        await operator.supervisor.callEndpoint(getReportSummaryEndpoint, {
          query: { from: day, to: day },
        })
      ).body;
    const summary = await fetchSummary();
    await erasePlate();

    expect(await fetchSummary()).toEqual(summary);
  });

  it("is not undone by a phone's replay", async () => {
    const body = operator.buildNotice();
    await operator.officer.callEndpoint(createChargeEndpoint, { body });
    await erasePlate();
    await operator.officer.callEndpoint(createChargeEndpoint, { body });

    expect(await listTablesWith(TEST_PLATE)).toEqual([]);
  });

  it("makes the portal say that the charge is no longer held", async () => {
    const charge = await operator.insertCharge();
    await erasePlate();

    expect(
      (await createTestClient(server.url).http.get(getChargePath(operator.slug, charge.id))).data,
    ).toContain("no longer held");
  });
});
