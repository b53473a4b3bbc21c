import { randomUUID } from "node:crypto";

import { FakePushChannel } from "@dev/standIns/FakePushChannel";
import { createFlags, type NewFlag } from "@server/features/queue/service";
import { HOUR_MS } from "@shared/rules/time";
import type { Flag, Resolution } from "@shared/schemas/queue";

import { buildFlag, getTimestampFromNow, TEST_PLATE } from "./entities";
import type { TestOperator } from "./testOperator";
import type { FakeApi } from "../fakes/api/FakeApi";
import type { FakeServices } from "../fakes/fakeServices";

export function buildResolution(overrides: Partial<Resolution> = {}): Resolution {
  return { id: randomUUID(), outcome: "gone", resolvedAt: getTimestampFromNow(0), ...overrides };
}

/** Flags a plate in the officer's zone on the real server. */
export async function createFlag(
  { db, zone }: TestOperator,
  overrides: Partial<NewFlag> = {},
): Promise<Flag> {
  const flag = { plate: TEST_PLATE, zoneId: zone.id, reason: "Possible overstay", ...overrides };
  const [item] = await createFlags(db, [flag]);
  if (!item) throw new Error(`externalId ${flag.externalId} is already stored`);
  return item;
}

/** Adds an open item to the fake API. By default, it is older than any sign-in of the test. */
export function addFlag({ data }: FakeApi, overrides: Partial<Flag> = {}): Flag {
  const item = buildFlag({
    zoneId: data.zone.id,
    flaggedAt: getTimestampFromNow(-HOUR_MS),
    ...overrides,
  });
  data.flags.push(item);
  return { ...item };
}

/** Resolves `item` in the fake API as Sam Okafor, and returns the resolved item. */
export function resolveAsOtherUser({ data }: FakeApi, item: Flag): Flag {
  const resolvedItem: Flag = {
    ...item,
    status: "resolved",
    resolutionId: randomUUID(),
    resolvedBy: randomUUID(),
    resolvedByName: "Sam Okafor",
    resolvedAt: getTimestampFromNow(0),
    outcome: "gone",
  };
  data.flags = data.flags.map((storedItem) =>
    storedItem.id === item.id ? resolvedItem : storedItem,
  );
  return { ...resolvedItem };
}

export function attachFakePushChannel(services: FakeServices): FakePushChannel {
  const channel = new FakePushChannel();
  services.createPushChannel = () => channel;
  return channel;
}
