import type { Response } from "express";

import { DAY_MS, SECOND_MS } from "@shared/rules/time";

import type { PhotoFile } from "./service";

/** A stored photo never changes, but no shared cache may keep it. */
const CACHE_CONTROL = `private, max-age=${DAY_MS / SECOND_MS}, immutable`;

export function sendPhoto(response: Response, { mediaType, content }: PhotoFile): void {
  response.type(mediaType).set("Cache-Control", CACHE_CONTROL).send(content);
}
