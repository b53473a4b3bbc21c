import { hash } from "node:crypto";

import { and, eq } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { isPlainObject, pick } from "es-toolkit";

import type { OperatorTable } from "./accessScope";
import type { NewRow, ScopedDatabase } from "./ScopedDatabase";
import { createIdConflictError } from "../http/HttpError";

type ClientWrittenTable = OperatorTable & { id: PgColumn; payloadHash: PgColumn };

function sortObjectKeys(_key: string, value: unknown): unknown {
  return isPlainObject(value) ? pick(value, Object.keys(value).sort()) : value;
}

/** Ignores the order of keys, at any depth. Digests are stored, so the encoding must never change. */
export function hashPayload(payload: object): string {
  return hash("sha256", JSON.stringify(payload, sortObjectKeys), "base64url");
}

/**
 * Inserts a row whose id the client generated. Returns true for the first write and false for an
 * identical replay, and throws 409 when the id exists with another payload.
 *
 * `payload` is what the client sent. Pass it when `row` also holds values that the server looked up,
 * since those can change between the first write and its replay.
 */
export async function insertOnce<Table extends ClientWrittenTable>(
  db: ScopedDatabase,
  table: Table,
  row: NewRow<Table> & { id: string },
  payload: object = row,
): Promise<boolean> {
  const payloadHash = hashPayload(payload);
  const { rowCount } = await db.insert(table, { ...row, payloadHash }).onConflictDoNothing();
  if (rowCount === 1) return true;

  const source: ClientWrittenTable = table;
  const isIdentical = and(eq(source.id, row.id), eq(source.payloadHash, payloadHash));
  const [identicalRow] = await db.select({ id: source.id }, source, isIdentical);
  if (identicalRow) return false;
  throw createIdConflictError(row.id);
}
