import { routes } from "@server/routes";
import type { Endpoint } from "@shared/schemas/endpoint";

import { CHARGE_ROUTES } from "./chargeRoutes";
import type { RecordIds } from "./fixture";
import { OPERATOR_ROUTES } from "./operatorRoutes";
import type { RouteInput } from "./outcomes";
import { PHONE_ROUTES } from "./phoneRoutes";
import { buildImportForm } from "../factories/console";
import type { TestClient } from "../support/testClient";

export const ACCESS_TABLE = { ...PHONE_ROUTES, ...OPERATOR_ROUTES, ...CHARGE_ROUTES };

/** Each registered route, with its row of `ACCESS_TABLE`. */
export const ROUTE_CASES = routes.map(({ endpoint }) => {
  const name = `${endpoint.method.toUpperCase()} ${endpoint.path}`;
  const row = ACCESS_TABLE[name];
  return {
    name,
    endpoint,
    expected: row?.expected,
    buildInput: (ids: RecordIds): RouteInput => row?.buildInput?.(ids) ?? {},
  };
});

export function callRoute(
  client: TestClient,
  endpoint: Endpoint,
  { file, body, ...input }: RouteInput,
) {
  return client.callEndpoint(endpoint, {
    ...input,
    body: file === undefined ? body : buildImportForm(file, body),
  });
}
