import { randomUUID } from "node:crypto";

import type { ZoneContext } from "@/lib/checks/zoneContext";
import { type ChargeDraft, createEmptyDraft } from "@/lib/issue/chargeDraft";
import type { AgentLocation } from "@shared/schemas/locations";
import type { Observation } from "@shared/schemas/observations";

import { getTimestampFromNow, TEST_PLATE, ZONE_CENTRE } from "./entities";

export function buildDraft(overrides: Partial<ChargeDraft> = {}): ChargeDraft {
  return { ...createEmptyDraft(randomUUID(), "GB"), ...overrides };
}

export function buildFix(overrides: Partial<AgentLocation> = {}): AgentLocation {
  return { ...ZONE_CENTRE, accuracyM: 6, at: getTimestampFromNow(0), ...overrides };
}

export function buildObservation(overrides: Partial<Observation> = {}): Observation {
  return {
    id: randomUUID(),
    agentId: randomUUID(),
    agentName: "Tom Reid",
    plate: TEST_PLATE,
    region: "GB",
    zoneId: randomUUID(),
    violationCodeId: randomUUID(),
    ...ZONE_CENTRE,
    startedAt: getTimestampFromNow(0),
    version: 1,
    endedAt: null,
    photos: [],
    valves: null,
    ...overrides,
  };
}

export function buildZoneContext(overrides: Partial<ZoneContext> = {}): ZoneContext {
  return {
    zones: [],
    violationCodes: [],
    suspensions: [],
    observations: [],
    timeZone: "Europe/London",
    ...overrides,
  };
}
