import { findZonesContainingPoint, getDistanceMetres } from "@shared/rules/geometry";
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
        [west + 0.01, south],
        [west, south + 0.01],
        [west, south],
      ],
    ],
  };
}

function buildGeoJson(namedGeometries, members = {}) {
  const features = namedGeometries.map(([name, geometry]) => ({
    type: "Feature",
    properties: { NAME: name },
    geometry,
  }));
  return JSON.stringify({ type: "FeatureCollection", features, ...members });
}

function importZones(administrator, ...namedGeometries) {
  return importContent(administrator, "zones", buildGeoJson(namedGeometries));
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
    const polygon = buildTriangle(-1.99, 50.71);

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

describe("importing zones from a GIS", () => {
  const KERB_LINE = {
    type: "LineString",
    coordinates: [
      [-2, 50.7],
      [-1.999, 50.7],
    ],
  };
  const METRES_PER_DEGREE = 111_195;

  function importProjectedZone(administrator, code, [x, y]) {
    const polygon = {
      type: "Polygon",
      coordinates: [
        [
          [x, y],
          [x + 90, y],
          [x, y + 90],
          [x, y],
        ],
      ],
    };
    const crs = { type: "name", properties: { name: `urn:ogc:def:crs:EPSG::${code}` } };
    return importContent(administrator, "zones", buildGeoJson([["Harbour", polygon]], { crs }));
  }

  it.each([
    [27_700, [651_409.9, 313_177.3], { lng: 1.71605, lat: 52.65798 }],
    [32_631, [500_000, 0], { lng: 3, lat: 0 }],
    [32_756, [500_000, 10_000_000], { lng: 153, lat: 0 }],
    [25_833, [500_000, 5_538_630.7], { lng: 15, lat: 50 }],
    [3857, [1_113_194.9, 5_621_521.5], { lng: 10, lat: 45 }],
  ])("converts EPSG:%i to within 5 m", async (code, position, expectedCoordinates) => {
    const { administrator } = await createTestOperator(server);

    await importProjectedZone(administrator, code, position);

    const [{ polygon }] = await searchZones(administrator, "Harbour");
    const [lng, lat] = polygon.coordinates[0][0];
    expect(getDistanceMetres({ lat, lng }, expectedCoordinates)).toBeLessThan(5);
  });

  it("names a projection that it cannot convert", async () => {
    const { administrator } = await createTestOperator(server);

    const response = await importProjectedZone(administrator, 2263, [980_000, 190_000]);

    expect(response.error.fields.file).toContain("EPSG::2263");
  });

  it.each([
    [5, {}, 1],
    [7, {}, 0],
    [7, { lineWidthMetres: 20 }, 1],
  ])(
    "puts a point %i m from a kerb line with options %j in %i zones",
    async (metres, options, expectedCount) => {
      const { administrator } = await createTestOperator(server);

      await importContent(administrator, "zones", buildGeoJson([["Harbour", KERB_LINE]]), options);

      const point = { lng: -1.9995, lat: 50.7 + metres / METRES_PER_DEGREE };
      expect(
        findZonesContainingPoint(await searchZones(administrator, "Harbour"), point),
      ).toHaveLength(expectedCount);
    },
  );

  it("can skip a feature without a name", async () => {
    const { administrator } = await createTestOperator(server);
    const file = buildGeoJson([
      ["Harbour", KERB_LINE],
      [null, KERB_LINE],
    ]);

    const response = await importContent(administrator, "zones", file, { skipInvalidRows: true });

    expect(response.body).toMatchObject({ addedCount: 1, skippedCount: 1 });
  });

  it("can name a feature by its position", async () => {
    const { administrator } = await createTestOperator(server);
    const file = buildGeoJson([
      ["Harbour", KERB_LINE],
      [null, KERB_LINE],
    ]);

    await importContent(administrator, "zones", file, { unnamedFeaturePrefix: "Bay" });

    expect(await searchZones(administrator, "Bay")).toMatchObject([{ name: "Bay 2" }]);
  });

  it("asks when latitude seems to come first", async () => {
    const { administrator } = await createTestOperator(server);

    const response = await importZones(administrator, ["Harbour", buildTriangle(50.7, -2)]);

    expect(Object.keys(response.error.fields)).toEqual(["coordinateOrder"]);
  });

  it("swaps coordinates that have latitude first", async () => {
    const { administrator } = await createTestOperator(server);
    const file = buildGeoJson([["Harbour", buildTriangle(50.7, -2)]]);

    await importContent(administrator, "zones", file, { coordinateOrder: "latitude_first" });

    const [{ polygon }] = await searchZones(administrator, "Harbour");
    expect(polygon.coordinates[0][0]).toEqual([-2, 50.7]);
  });

  it("asks before it moves a zone to another town", async () => {
    const { administrator, zone } = await createTestOperator(server);

    const response = await importZones(administrator, [zone.name, buildTriangle(0, 52)]);

    expect(response.error.fields.acceptImplausibleValues).toContain("Is it the same zone?");
  });
});
