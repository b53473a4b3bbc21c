import { range } from "es-toolkit";

import { createLocationsEndpoint } from "@shared/schemas/locations";
import { MAX_POLLED_ITEM_COUNT } from "@shared/schemas/queue";
import { createFlag } from "@test/factories/queue";
import { createTestOperator } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";

import { createFlags } from "./service";

const FOREIGN_KEY_VIOLATION = "23503";

const server = setUpTestServer();

describe("createFlags", () => {
  it("skips a flag whose externalId is stored", async () => {
    const { db, zone } = await createTestOperator(server);
    const flag = { plate: "AB12CDE", zoneId: zone.id, reason: "Overstay", externalId: "camera-1" };
    await createFlags(db, [flag]);

    expect(await createFlags(db, [flag])).toEqual([]);
  });

  it("refuses another operator's zone", async () => {
    const operator = await createTestOperator(server);
    const { zone } = await createTestOperator(server);

    await expect(createFlag(operator, { zoneId: zone.id })).rejects.toMatchObject({
      cause: { code: FOREIGN_KEY_VIOLATION },
    });
  });

  it("adds at most MAX_POLLED_ITEM_COUNT items to a POST /locations response", async () => {
    const operator = await createTestOperator(server);
    await Promise.all(range(MAX_POLLED_ITEM_COUNT + 1).map(() => createFlag(operator)));

    const { body } = await operator.officer.callEndpoint(createLocationsEndpoint, {
      body: { locations: [] },
    });

    expect(body.queueItems).toHaveLength(MAX_POLLED_ITEM_COUNT);
  });
});
