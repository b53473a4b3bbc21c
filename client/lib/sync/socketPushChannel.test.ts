import { EventEmitter } from "node:events";

import { systemClock } from "@/services/systemClock";
import { CLOSE_CODES, HEARTBEAT_INTERVAL_MS } from "@shared/schemas/events";
import { buildFlag } from "@test/factories/entities";

import { HEARTBEAT_TIMEOUT_MS } from "./eventConnection";
import {
  createSocketPushChannel,
  getReconnectDelayMs,
  INITIAL_RECONNECT_DELAY_MS,
  MAX_RECONNECT_DELAY_MS,
} from "./socketPushChannel";

vi.useFakeTimers();
afterEach(() => vi.clearAllTimers());

class FakeSocket extends EventEmitter {
  send = vi.fn();
  close = vi.fn();
  addEventListener = this.addListener;

  receiveMessage(message) {
    this.emit("message", { data: JSON.stringify(message) });
  }
}

async function startChannel(callEndpoint = vi.fn()) {
  const sockets = [];
  const controller = new AbortController();
  const options = {
    api: { callEndpoint },
    eventsUrl: "ws://api.test/events",
    readToken: async () => "token",
    deviceClock: systemClock,
    signal: controller.signal,
    reportError: vi.fn(),
  };
  const channel = createSocketPushChannel(options, () => {
    sockets.push(new FakeSocket());
    return sockets.at(-1);
  });
  await channel.registerDevice();
  return { channel, sockets, socket: sockets[0], controller };
}

it("sends the token as the first message", async () => {
  const { socket } = await startChannel();

  socket.emit("open");

  expect(socket.send.mock.calls).toEqual([['{"type":"authenticate","token":"token"}']]);
});

it("reports flags that follow a message of an unknown type", async () => {
  const { channel, socket } = await startChannel();
  const handleFlags = vi.fn();
  channel.onFlag(handleFlags);
  const items = [buildFlag()];

  socket.receiveMessage({ type: "announcement" });
  socket.receiveMessage({ type: "queueItems", items });

  expect(handleFlags.mock.calls).toEqual([[items]]);
});

it.each([CLOSE_CODES.accessChanged, CLOSE_CODES.unauthenticated])(
  "reports an access change for close code %i",
  async (code) => {
    const { channel, socket } = await startChannel();
    const handleAccessChange = vi.fn();
    channel.onAccessChange(handleAccessChange);

    socket.emit("close", { code });

    expect(handleAccessChange).toHaveBeenCalledTimes(1);
  },
);

it("keeps a connection that receives heartbeats", async () => {
  const { channel, socket, sockets } = await startChannel();
  socket.receiveMessage({ type: "ready" });
  setInterval(() => socket.receiveMessage({ type: "heartbeat" }), HEARTBEAT_INTERVAL_MS);
  await vi.advanceTimersByTimeAsync(3 * HEARTBEAT_TIMEOUT_MS);

  await channel.registerDevice();

  expect(sockets).toHaveLength(1);
});

it("reconnects once after an error and its close event", async () => {
  const { socket, sockets } = await startChannel();
  socket.emit("error");
  socket.emit("close", { code: 1006 });

  await vi.advanceTimersByTimeAsync(INITIAL_RECONNECT_DELAY_MS);

  expect(sockets).toHaveLength(2);
});

it("reconnects when heartbeats stop", async () => {
  const { socket, sockets } = await startChannel();
  socket.receiveMessage({ type: "ready" });

  await vi.advanceTimersByTimeAsync(HEARTBEAT_TIMEOUT_MS + INITIAL_RECONNECT_DELAY_MS);

  expect(sockets).toHaveLength(2);
});

it("replaces a connection that timed out while timers were paused", async () => {
  const { channel, socket, sockets } = await startChannel();
  socket.receiveMessage({ type: "ready" });
  vi.setSystemTime(Date.now() + HEARTBEAT_TIMEOUT_MS);

  await channel.registerDevice();

  expect(sockets).toHaveLength(2);
});

it("retries a failed registration", async () => {
  const { sockets } = await startChannel(vi.fn().mockRejectedValueOnce(new Error("Offline")));

  await vi.advanceTimersByTimeAsync(INITIAL_RECONNECT_DELAY_MS);

  expect(sockets).toHaveLength(1);
});

it("closes permanently when the session closes", async () => {
  const { socket, sockets, controller } = await startChannel();

  controller.abort();
  await vi.advanceTimersByTimeAsync(MAX_RECONNECT_DELAY_MS);

  expect(socket.close).toHaveBeenCalled();
  expect(sockets).toHaveLength(1);
});

it.each([
  [0, 1000],
  [3, 8000],
  [50, MAX_RECONNECT_DELAY_MS],
])("after %i failures, waits between half and all of %i ms", (failureCount, limitMs) => {
  const delayMs = getReconnectDelayMs(failureCount);

  expect(delayMs).toBeGreaterThanOrEqual(limitMs / 2);
  expect(delayMs).toBeLessThanOrEqual(limitMs);
});
