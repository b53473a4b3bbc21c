import type { RecognisedLine } from "@/services/camera";
import type { AuthorisationRecords } from "@shared/schemas/authorisations";
import type { VehicleRecords } from "@shared/schemas/vehicles";

export function buildAuthorisationRecords(
  overrides: Partial<AuthorisationRecords> = {},
): AuthorisationRecords {
  return { permits: [], whitelistEntries: [], paymentSessions: [], ...overrides };
}

export function buildVehicleRecords(overrides: Partial<VehicleRecords> = {}): VehicleRecords {
  return {
    ...buildAuthorisationRecords(),
    nearMatches: buildAuthorisationRecords(),
    charges: [],
    chargeCount: overrides.charges?.length ?? 0,
    overdueCount: 0,
    sightings: [],
    observations: [],
    scopeZoneIds: null,
    ...overrides,
  };
}

export function buildRecognisedLine(
  text: string,
  { x = 100, y = 500, height = 80 } = {},
): RecognisedLine {
  return { text, boundingBox: { x, y, height, width: text.length * height * 0.6 } };
}
