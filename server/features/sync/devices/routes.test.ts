import { randomUUID } from "node:crypto";

import { signOutEndpoint } from "@shared/schemas/auth";
import { registerDeviceEndpoint } from "@shared/schemas/devices";
import { createTestOperator } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";

import { devices } from "../../../db/schema";

const server = setUpTestServer();

function registerDevice(user, overrides = {}) {
  const body = { id: randomUUID(), platform: "android", appVersion: "1.0.0", ...overrides };
  return user.callEndpoint(registerDeviceEndpoint, { body });
}

describe("POST /devices", () => {
  it("returns 201 for a new device", async () => {
    const { officer } = await createTestOperator(server);

    expect((await registerDevice(officer)).status).toBe(201);
  });

  it("updates a registered device", async () => {
    const { officer, db } = await createTestOperator(server);
    const { body: device } = await registerDevice(officer);

    await registerDevice(officer, { id: device.id, appVersion: "1.1.0" });

    expect(await db.select({ appVersion: devices.appVersion }, devices)).toEqual([
      { appVersion: "1.1.0" },
    ]);
  });

  it("returns 409 for the id of another user's device", async () => {
    const { officer, supervisor } = await createTestOperator(server);
    const { body: device } = await registerDevice(officer);

    expect((await registerDevice(supervisor, { id: device.id })).status).toBe(409);
  });

  it("registers the device only until sign-out", async () => {
    const { officer, db } = await createTestOperator(server);
    await registerDevice(officer);

    await officer.callEndpoint(signOutEndpoint);

    expect(await db.select({ id: devices.id }, devices)).toEqual([]);
  });
});
