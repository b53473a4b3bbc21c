import type { Operator, User } from "@shared/schemas/accounts";
import type { AuthorisationRecords } from "@shared/schemas/authorisations";
import type { Charge } from "@shared/schemas/charges";
import type { CheckRecord } from "@shared/schemas/checks";
import type { AgentLocation } from "@shared/schemas/locations";
import type { Observation } from "@shared/schemas/observations";
import type { SweepPin } from "@shared/schemas/pins";
import type { Flag } from "@shared/schemas/queue";
import type { ShiftEvent } from "@shared/schemas/shifts";
import type { Suspension } from "@shared/schemas/suspensions";
import type { ViolationCode } from "@shared/schemas/violationCodes";
import type { Zone } from "@shared/schemas/zones";
import { buildOperator, buildUser, buildViolationCode, buildZone } from "@test/factories/entities";

/** The fake API's records. A test arranges and inspects them directly. */
export interface FakeData extends AuthorisationRecords {
  operator: Operator;
  user: User;
  /** The code that `POST /auth/start` last generated. */
  signInCode: string | null;
  /** The first entry of `zones`. */
  zone: Zone;
  /** The first entry of `violationCodes`. */
  violationCode: ViolationCode;
  zones: Zone[];
  violationCodes: ViolationCode[];
  charges: Charge[];
  shiftEvents: ShiftEvent[];
  pins: SweepPin[];
  observations: Observation[];
  suspensions: Suspension[];
  flags: Flag[];
  locations: AgentLocation[];
  checks: CheckRecord[];
}

export function createFakeData(): FakeData {
  const operator = buildOperator();
  const violationCode = buildViolationCode();
  const zone = buildZone({ operatorId: operator.id, violationCodeIds: [violationCode.id] });
  return {
    operator,
    user: buildUser({ operatorId: operator.id, zoneIds: [zone.id] }),
    signInCode: null,
    zone,
    violationCode,
    zones: [zone],
    violationCodes: [violationCode],
    permits: [],
    whitelistEntries: [],
    paymentSessions: [],
    charges: [],
    shiftEvents: [],
    pins: [],
    observations: [],
    suspensions: [],
    flags: [],
    locations: [],
    checks: [],
  };
}
