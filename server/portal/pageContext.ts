import type { Request, Response } from "express";

import type { Operator } from "@shared/schemas/accounts";
import { idSchema } from "@shared/schemas/common";

import { type ScopedDatabase, scopeToOperator } from "../db/ScopedDatabase";
import type { Dependencies } from "../dependencies";
import { findOperatorKeys, getOperator } from "../features/operators/queries";
import { HttpError } from "../http/HttpError";

export interface PageContext extends Pick<Dependencies, "config" | "photoStorage" | "rateLimiter"> {
  request: Request;
  response: Response;
  /** Scoped to the operator in the path. */
  db: ScopedDatabase;
  operator: Operator;
  slug: string;
}

/** Returns the path parameter `name`. A mistyped address is 404 to a motorist, not 400. */
export function requirePathId(request: Request, name: string): string {
  const id = idSchema.safeParse(request.params[name]).data;
  if (!id) throw new HttpError(404, "not_found", `Path parameter ${name} is not a UUID`);
  return id;
}

export async function createPageContext(
  { config, database, photoStorage, rateLimiter }: Dependencies,
  request: Request,
  response: Response,
): Promise<PageContext> {
  const keys = await findOperatorKeys(database, String(request.params.slug));
  if (!keys) throw new HttpError(404, "not_found", "Path parameter slug names no operator");

  const db = scopeToOperator(database, keys.id);
  const operator = await getOperator(db, config.PUBLIC_URL);
  return { request, response, db, operator, slug: keys.slug, config, photoStorage, rateLimiter };
}
