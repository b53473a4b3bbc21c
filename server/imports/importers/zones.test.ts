import { zoneEndpoints } from "@shared/schemas/console/zones";
import { importContent } from "@test/factories/console";
import { createTestOperator } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";

const server = setUpTestServer();

function buildTriangle(west, south) {
  return {
    type: "Polygon",
    coordinates: [
      [
        [west, south],
        [west + 1, south],
        [west, south + 1],
        [west, south],
      ],
    ],
  };
}

function importZones(administrator, ...namedGeometries) {
  const features = namedGeometries.map(([name, geometry]) => ({
    type: "Feature",
    properties: { NAME: name },
    geometry,
  }));
  return importContent(
    administrator,
    "zones",
    JSON.stringify({ type: "FeatureCollection", features }),
  );
}

async function searchZones(administrator, search) {
  return (await administrator.callEndpoint(zoneEndpoints.list, { query: { search } })).body.items;
}

describe("importing zones", () => {
  it("makes one zone from features that share a name", async () => {
    const { administrator } = await createTestOperator(server);
    const [first, second] = [buildTriangle(0, 50), buildTriangle(2, 50)];

    await importZones(administrator, ["Harbour", first], ["HARBOUR", second]);

    expect(await searchZones(administrator, "Harbour")).toMatchObject([
      { polygon: { type: "MultiPolygon", coordinates: [first.coordinates, second.coordinates] } },
    ]);
  });

  it("gives a new zone every violation code", async () => {
    const { administrator } = await createTestOperator(server);

    await importZones(administrator, ["Harbour", buildTriangle(0, 50)]);

    expect(await searchZones(administrator, "Harbour")).toMatchObject([{ allowsAllCodes: true }]);
  });

  it("reshapes the existing zone of the same name", async () => {
    const { administrator, zone } = await createTestOperator(server);
    const polygon = buildTriangle(0, 50);

    await importZones(administrator, [zone.name, polygon]);

    expect(await searchZones(administrator, zone.name)).toMatchObject([{ ...zone, polygon }]);
  });

  it.each([
    ["grid coordinates", buildTriangle(401_000, 91_000), "not longitude, latitude"],
    ["a point", { type: "Point", coordinates: [0, 50] }, "not a Point"],
    ["no geometry", null, "no shape"],
  ])("refuses a feature with %s", async (_description, geometry, expectedMessage) => {
    const { administrator } = await createTestOperator(server);

    const response = await importZones(administrator, ["Harbour", geometry]);

    expect(response.error.fields["Feature 1, geometry"]).toContain(expectedMessage);
  });
});
