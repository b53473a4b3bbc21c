import {
  Tokenizer,
  TokenizerError,
  TokenParser,
  TokenParserError,
  TokenType,
} from "@streamparser/json";
import { z } from "zod";

import { featureSchema, TOO_MANY_POSITIONS_MESSAGE } from "@shared/rules/geoJson";

import { FeatureTable } from "./FeatureTable";
import { readChunks } from "./readChunks";
import { createFileError, type SourceTable } from "./sourceTable";
import { createFieldError } from "../../http/HttpError";

const MAX_DEPTH = 32;

// Only one feature is in memory as objects. Both limits are well above the largest valid zone.
const MAX_FEATURE_TOKEN_COUNT = 500_000;
const MAX_FEATURE_BYTES = 4 * 1024 * 1024;

const ROOT_MEMBER_NAMES = ["type", "crs", "properties", "geometry", "coordinates", "geometries"];

/** The 2008 specification names the system, and its drafts gave an EPSG code. */
const crsNameSchema = z
  .object({ properties: z.object({ name: z.string().optional(), code: z.number().optional() }) })
  .transform(({ properties: { name, code } }) => name ?? (code ? `EPSG:${code}` : "unnamed"))
  .catch("unnamed");

/** Adds the `features` of the document to `table`, and returns its other members. */
async function streamFeatures(file: Buffer, table: FeatureTable): Promise<Record<string, unknown>> {
  const root: Record<string, unknown> = {};
  const tokenizer = new Tokenizer();
  const paths = ["$.features.*", ...ROOT_MEMBER_NAMES.map((name) => `$.${name}`)];
  const parser = new TokenParser({ paths, keepStack: false });
  let depth = 0;
  let featureSize = { tokenCount: 0, bytes: 0 };

  function refuseFeature(message: string): never {
    throw createFieldError({ [`Feature ${table.rows.length + 1}`]: message });
  }

  tokenizer.onToken = (tokenInfo) => {
    const { token } = tokenInfo;
    if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) depth += 1;
    if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) depth -= 1;
    if (depth > MAX_DEPTH) throw createFileError("The file is nested too deeply");
    featureSize.tokenCount += 1;
    parser.write(tokenInfo);
  };
  parser.onValue = ({ key, value, stack }) => {
    if (stack.length === 1) {
      root[String(key)] = value;
      return;
    }
    const feature =
      featureSchema.safeParse(value).data ?? refuseFeature("It is not a GeoJSON Feature");
    table.addFeature(feature.properties ?? {}, feature.geometry);
    featureSize = { tokenCount: 0, bytes: 0 };
  };

  for await (const chunk of readChunks(file)) {
    tokenizer.write(chunk);
    featureSize.bytes += chunk.length;
    if (featureSize.tokenCount > MAX_FEATURE_TOKEN_COUNT || featureSize.bytes > MAX_FEATURE_BYTES) {
      refuseFeature(TOO_MANY_POSITIONS_MESSAGE);
    }
  }
  if (depth > 0) throw createFileError("The GeoJSON is incomplete. Export it again");
  tokenizer.end();
  return root;
}

/** Reads a FeatureCollection, a Feature or a bare geometry. The geometries are not yet checked. */
export async function readGeoJsonTable(file: Buffer): Promise<SourceTable> {
  const table = new FeatureTable();
  const { crs, ...root } = await streamFeatures(file, table).catch((error: unknown) => {
    if (!(error instanceof TokenizerError || error instanceof TokenParserError)) throw error;
    throw createFileError(`This is not valid GeoJSON or KML (${error.message})`);
  });

  const onlyFeature = featureSchema.safeParse(root).data;
  if (onlyFeature) {
    table.addFeature(onlyFeature.properties ?? {}, onlyFeature.geometry);
  } else if ("coordinates" in root || "geometries" in root) {
    table.addFeature({}, root);
  } else if (root.type !== "FeatureCollection") {
    throw createFileError("Expected a GeoJSON FeatureCollection, Feature or geometry");
  }
  if (crs) table.crsName = crsNameSchema.parse(crs);
  return table;
}
