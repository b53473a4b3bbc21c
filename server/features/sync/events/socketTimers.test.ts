import { EventEmitter } from "node:events";

import { CLOSE_CODES, HEARTBEAT_INTERVAL_MS } from "@shared/schemas/events";

import { AUTHENTICATION_TIMEOUT_MS, MAX_SOCKET_AGE_MS, startSocketTimers } from "./socketTimers";

vi.useFakeTimers();
afterEach(() => vi.clearAllTimers());

function startSocket() {
  const methods = { send: vi.fn(), ping: vi.fn(), close: vi.fn(), terminate: vi.fn() };
  const socket = Object.assign(new EventEmitter(), methods);
  startSocketTimers(socket);
  return socket;
}

it("closes a socket that does not authenticate in time", () => {
  const socket = startSocket();

  vi.advanceTimersByTime(AUTHENTICATION_TIMEOUT_MS);

  expect(socket.close).toHaveBeenCalledWith(CLOSE_CODES.authenticationTimeout);
});

it("sends a heartbeat message at each interval to a socket that answers pings", () => {
  const socket = startSocket();
  socket.ping.mockImplementation(() => socket.emit("pong"));

  vi.advanceTimersByTime(2 * HEARTBEAT_INTERVAL_MS);

  expect(socket.send.mock.calls).toEqual([['{"type":"heartbeat"}'], ['{"type":"heartbeat"}']]);
});

it("terminates a socket that does not answer a ping", () => {
  const socket = startSocket();

  vi.advanceTimersByTime(2 * HEARTBEAT_INTERVAL_MS);

  expect(socket.terminate).toHaveBeenCalled();
});

it("closes an authenticated socket only at its maximum age", () => {
  const socket = startSocket();
  socket.emit("message");

  vi.advanceTimersByTime(MAX_SOCKET_AGE_MS);

  expect(socket.close.mock.calls).toEqual([[CLOSE_CODES.reconnectRequired]]);
});

it("clears its timers when the socket closes", () => {
  startSocket().emit("close");

  expect(vi.getTimerCount()).toBe(0);
});
