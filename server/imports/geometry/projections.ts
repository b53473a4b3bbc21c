import { inRange } from "es-toolkit";
import proj4 from "proj4";

import { GEOGRAPHIC_SYSTEM_NAME } from "@shared/rules/geoJson";

import { createFileError } from "../files/sourceTable";

export type Position = [number, number];

/** Converts a position in the file to longitude and latitude. */
export type Projection = (position: Position) => Position;

const IRISH_GRID =
  "+proj=tmerc +lat_0=53.5 +lon_0=-8 +k=1.000035 +x_0=200000 +y_0=250000 +a=6377340.189 +rf=299.3249646 +towgs84=482.5,-130.6,564.6,-1.042,-0.214,-0.631,8.15";

/** By EPSG code. A system without `towgs84` has a datum within about 2 m of WGS 84. */
const DEFINITIONS: Record<number, string> = {
  // British National Grid
  27_700:
    "+proj=tmerc +lat_0=49 +lon_0=-2 +k=0.9996012717 +x_0=400000 +y_0=-100000 +ellps=airy +towgs84=446.448,-125.157,542.06,0.15,0.247,0.842,-20.489",
  29_902: IRISH_GRID,
  29_903: IRISH_GRID,
  // Irish Transverse Mercator
  2157: "+proj=tmerc +lat_0=53.5 +lon_0=-8 +k=0.99982 +x_0=600000 +y_0=750000 +ellps=GRS80",
  // Lambert-93, in France
  2154: "+proj=lcc +lat_0=46.5 +lon_0=3 +lat_1=49 +lat_2=44 +x_0=700000 +y_0=6600000 +ellps=GRS80",
  // New Zealand Transverse Mercator
  2193: "+proj=tmerc +lat_0=0 +lon_0=173 +k=0.9996 +x_0=1600000 +y_0=10000000 +ellps=GRS80",
  // Web Mercator, and its Esri and OpenLayers codes
  3857: "EPSG:3857",
  102_100: "EPSG:3857",
  900_913: "EPSG:3857",
};

/** The EPSG code of a UTM zone is `baseCode` plus the zone's number. */
const UTM_SERIES = [
  { datum: "WGS 84", baseCode: 32_600, firstZone: 1, lastZone: 60, isSouth: false },
  { datum: "WGS 84", baseCode: 32_700, firstZone: 1, lastZone: 60, isSouth: true },
  { datum: "ETRS89", baseCode: 25_800, firstZone: 28, lastZone: 38, isSouth: false },
  { datum: "NAD83", baseCode: 26_900, firstZone: 1, lastZone: 23, isSouth: false },
  { datum: "GDA94", baseCode: 28_300, firstZone: 48, lastZone: 58, isSouth: true },
  { datum: "GDA2020", baseCode: 7800, firstZone: 46, lastZone: 59, isSouth: true },
];

function findUtmDefinition(code: number): string | undefined {
  const series = UTM_SERIES.find(({ baseCode, firstZone, lastZone }) =>
    inRange(code - baseCode, firstZone, lastZone + 1),
  );
  if (!series) return undefined;
  return `+proj=utm +zone=${code - series.baseCode} +ellps=GRS80${series.isSouth ? " +south" : ""}`;
}

/**
 * Returns the projection for a name such as `urn:ogc:def:crs:EPSG::27700`, or undefined when the
 * coordinates are already degrees. Throws 400 for a system that it cannot convert.
 */
export function findProjection(crsName: string | undefined): Projection | undefined {
  if (crsName === undefined || GEOGRAPHIC_SYSTEM_NAME.test(crsName)) return undefined;
  const code = Number(/\b\d{4,6}$/.exec(crsName)?.[0]);
  const definition = DEFINITIONS[code] ?? findUtmDefinition(code);
  if (!definition) {
    throw createFileError(
      `The file's coordinate system (${crsName.slice(0, 80)}) is not supported. Export it as WGS 84 (EPSG:4326)`,
    );
  }
  const converter = proj4(definition, "EPSG:4326");
  return (position) => converter.forward(position);
}
