import type { CallerName, RecordIds } from "./fixture";

/** The result for each caller: any 2xx status, or an error status. An omitted caller gets 401. */
export type Outcomes = Partial<Record<CallerName, "allowed" | number>>;

export interface RouteInput {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: Record<string, unknown>;
  /** The `file` part of a multipart request. */
  file?: BlobPart;
}

export interface AccessRow {
  /** A status is the result for every caller of a public route. */
  expected: Outcomes | "allowed" | number;
  /** Builds a valid request about the records of the officer's zone. */
  buildInput?: (ids: RecordIds) => RouteInput;
}

/** Each row's key is the route's method and path. */
export type AccessTable = Record<string, AccessRow>;

// An ANY_ route names no record, so each caller acts within their own scope.
export const ANY_SUPERVISOR: Outcomes = {
  supervisor: "allowed",
  otherOperatorSupervisor: "allowed",
  officer: 403,
  otherZoneOfficer: 403,
};
export const ANY_AGENT: Outcomes = {
  ...ANY_SUPERVISOR,
  officer: "allowed",
  otherZoneOfficer: "allowed",
};
export const ANY_ADMINISTRATOR: Outcomes = {
  administrator: "allowed",
  otherOperatorAdministrator: "allowed",
};
export const ANY_API_KEY: Outcomes = {
  apiKey: "allowed",
  otherOperatorApiKey: "allowed",
  chargesKey: 403,
  otherOperatorChargesKey: 403,
};
export const ANY_CHARGES_KEY: Outcomes = {
  apiKey: 403,
  otherOperatorApiKey: 403,
  chargesKey: "allowed",
  otherOperatorChargesKey: "allowed",
};

export const OPERATOR_SUPERVISOR: Outcomes = { ...ANY_SUPERVISOR, otherOperatorSupervisor: 404 };
export const ZONE_AGENT: Outcomes = { ...OPERATOR_SUPERVISOR, officer: "allowed" };
export const ISSUER: Outcomes = { ...ZONE_AGENT, supervisor: 403 };
export const OPERATOR_ADMINISTRATOR: Outcomes = {
  administrator: "allowed",
  otherOperatorAdministrator: 404,
};

// Another operator's id in a body is an invalid field.
export const ADMINISTRATOR_WITH_OWN_IDS: Outcomes = {
  administrator: "allowed",
  otherOperatorAdministrator: 400,
};
export const API_KEY_WITH_OWN_IDS: Outcomes = { ...ANY_API_KEY, otherOperatorApiKey: 400 };
