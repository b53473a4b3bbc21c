import { DAY_MS } from "@shared/rules/time";
import type { ImportEntity } from "@shared/schemas/console/importFields";
import { importFileEndpoint, type ImportResult } from "@shared/schemas/console/imports";
import type { PermitValues } from "@shared/schemas/vehicleRecordValues";
import type { Zone } from "@shared/schemas/zones";

import { getTimestampFromNow } from "./entities";
import type { TestClient, TestResponse } from "../support/testClient";

export function buildPermitValues(zone: Zone, overrides: Partial<PermitValues> = {}): PermitValues {
  return {
    plate: "AB12CDE",
    region: "GB",
    zoneIds: [zone.id],
    type: "Resident",
    validFrom: getTimestampFromNow(-DAY_MS),
    validTo: getTimestampFromNow(DAY_MS),
    ...overrides,
  };
}

export function buildImportForm(content: BlobPart, options: object = {}): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(options)) {
    form.append(name, typeof value === "string" ? value : JSON.stringify(value));
  }
  form.append("file", new Blob([content]), "import");
  return form;
}

export function importContent(
  client: TestClient,
  entity: ImportEntity,
  content: BlobPart,
  options: object = {},
): Promise<TestResponse<ImportResult>> {
  const body = buildImportForm(content, options);
  return client.callEndpoint(importFileEndpoint, { params: { entity }, body });
}
