import { MAX_POSITION_COUNT, TOO_MANY_POSITIONS_MESSAGE } from "@shared/rules/geoJson";

import { FeatureTable } from "./FeatureTable";
import { readXml } from "./readXml";
import { createFileError, type SourceTable } from "./sourceTable";
import { createFieldError } from "../../http/HttpError";

/** Only one placemark is in memory as objects. This is well above the largest valid zone. */
const MAX_PLACEMARK_NODE_COUNT = 5 * MAX_POSITION_COUNT;

type Positions = number[][];

interface Placemark {
  properties: Record<string, string>;
  geometries: { type: string; coordinates: unknown }[];
  /** Its elements and positions so far. */
  nodeCount: number;
}

/** `lng,lat,altitude lng,lat,altitude`. Some programs put a space after each comma. */
function parsePositions(text: string): Positions {
  const tuples = text.trim().replace(/\s+/g, " ").replace(/ ?, ?/g, ",").split(" ");
  return tuples.map((tuple) => tuple.split(",", 2).map((part) => (part ? Number(part) : NaN)));
}

/** Reads each Placemark, in any folder, with its name, description and extended data. */
export async function readKmlTable(chunks: AsyncIterable<Buffer>): Promise<SourceTable> {
  const table = new FeatureTable();
  let placemark: Placemark | undefined;
  let dataName = "";
  let positions: Positions = [];
  let rings: Positions[] = [];

  function closeElement(name: string, text: string, parentName: string | undefined): void {
    if (!placemark) return;
    const { properties, geometries } = placemark;
    placemark.nodeCount += 1;
    if (placemark.nodeCount > MAX_PLACEMARK_NODE_COUNT) {
      throw createFieldError({ [`Feature ${table.rows.length + 1}`]: TOO_MANY_POSITIONS_MESSAGE });
    }
    switch (name) {
      case "name":
      case "description":
        if (parentName === "Placemark") properties[name] = text;
        break;
      case "value":
      case "SimpleData":
        properties[dataName] ||= text;
        break;
      case "coordinates":
        positions = parsePositions(text);
        placemark.nodeCount += positions.length;
        break;
      case "LinearRing":
        if (parentName === "outerBoundaryIs") rings.unshift(positions);
        else if (parentName === "innerBoundaryIs") rings.push(positions);
        else geometries.push({ type: "Polygon", coordinates: [positions] });
        positions = [];
        break;
      case "Polygon":
        geometries.push({ type: name, coordinates: rings });
        rings = [];
        break;
      case "LineString":
      case "Point":
        geometries.push({ type: name, coordinates: name === "Point" ? positions[0] : positions });
        positions = [];
        break;
      case "Placemark":
        table.addFeature(properties, { type: "GeometryCollection", geometries });
        placemark = undefined;
    }
  }

  await readXml(chunks, {
    onOpen: (name, attributes, parentName) => {
      if (parentName === undefined && name !== "kml") {
        throw createFileError("This XML file is not KML. Export the zones as KML or GeoJSON");
      }
      if (name === "Placemark") placemark = { properties: {}, geometries: [], nodeCount: 0 };
      if (name === "Data" || name === "SimpleData") dataName = attributes.name ?? "";
    },
    onClose: closeElement,
  });
  return table;
}
