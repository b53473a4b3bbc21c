import { WebSocket } from "ws";

import { NetworkError } from "@/lib/api/errors";
import type { PlateQuery } from "@/lib/authorisations/cachedRecords";
import {
  buildVehicleCheck,
  type VehicleCheck,
  type VehicleSources,
} from "@/lib/checks/vehicleCheck";
import type { Session } from "@/lib/session/session";
import { createSocketPushChannel } from "@/lib/sync/socketPushChannel";
import type { Operator } from "@shared/schemas/accounts";

import { createRealApiDevice } from "./testDevice";
import { startTestSession } from "./testRuntime";
import { waitUntil } from "./waitUntil";
import type { TestUser } from "../factories/testOperator";
import type { FakeServices } from "../fakes/fakeServices";

/** A signed-in phone with the real socket channel, which `connectivity.setOnline` also controls. */
export function createSocketDevice(
  server: { url: string },
  operator: Operator,
  user: TestUser,
): FakeServices {
  const services = createRealApiDevice(server, operator, user);

  function openSocket(url: string): WebSocket {
    if (!services.connectivity.isOnline) throw new NetworkError("The test phone is offline");
    const socket = new WebSocket(url);
    const unsubscribe = services.connectivity.onChange(() => socket.terminate());
    return socket.once("close", unsubscribe);
  }

  return {
    ...services,
    createPushChannel: (options) => createSocketPushChannel(options, openSocket),
  };
}

/** Resolves once no sync is running, so that only the socket can bring a change. */
export async function startConnectedSession(services: FakeServices): Promise<Session> {
  const session = await startTestSession(services);
  await waitUntil(() => {
    expect(session.pushChannel?.isConnected()).toBe(true);
    expect(session.listSync.getState().isSyncing).toBe(false);
  });
  return session;
}

/** Checks a plate against `sources`, which by default are the cache alone. */
export async function checkPlate(
  session: Session,
  query: PlateQuery,
  sources?: VehicleSources,
): Promise<VehicleCheck> {
  const { referenceCache, zoneContext } = session;
  const cached = await referenceCache.findPlateRecords(query);
  return buildVehicleCheck(
    query,
    sources ?? { cached, live: undefined, hasLiveCheckFailed: true },
    { ...zoneContext.getState(), ownCharges: [], nowMs: Date.now() },
  );
}
