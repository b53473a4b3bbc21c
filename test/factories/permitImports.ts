import { permitEndpoints } from "@shared/schemas/console/authorisations";
import type { ImportResult } from "@shared/schemas/console/imports";

import { importContent } from "./console";
import type { TestClient, TestResponse } from "../support/testClient";

/** Imports current permits from rows such as `AB12CDE,Market Square,Resident`. */
export function importPermits(
  administrator: TestClient,
  rows: string[],
  options: object = {},
): Promise<TestResponse<ImportResult>> {
  const lines = rows.map((row) => `${row},2020-01-01,2999-12-31`);
  const csv = ["Plate,Zone,Type,Valid from,Valid to", ...lines].join("\n");
  return importContent(administrator, "permits", csv, options);
}

/** The period of each permit from `importPermits`. */
export const IMPORTED_PERIOD = {
  validFrom: "2020-01-01T00:00:00.000Z",
  validTo: "2999-12-31T23:59:59.999Z",
};

/** Lists the current permits, sorted, as `AB12CDE Resident`. */
export async function listPermitLabels(administrator: TestClient): Promise<string[]> {
  const { body } = await administrator.callEndpoint(permitEndpoints.list);
  return body.items.map(({ plate, type }) => `${plate} ${type}`).sort();
}
