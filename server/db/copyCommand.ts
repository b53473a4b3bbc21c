import type { SQL } from "drizzle-orm";
import { makePgArray, PgDialect } from "drizzle-orm/pg-core";
import { escapeLiteral } from "pg";

function toLiteral(value: unknown): string {
  if (value === null) return "null";
  if (typeof value === "string") return escapeLiteral(value);
  if (Array.isArray(value)) return escapeLiteral(makePgArray(value));
  throw new TypeError(
    `Expected a string, an array or null as a COPY parameter, not ${typeof value}`,
  );
}

/** COPY takes no bind parameters, so this dialect writes each one as an escaped literal. */
class LiteralDialect extends PgDialect {
  override escapeParam(_index: number, value?: unknown): string {
    return toLiteral(value);
  }
}

const literalDialect = new LiteralDialect({ casing: "snake_case" });

/** Returns the command that outputs the rows of `query` as CSV, below a header of column names. */
export function buildCopyCommand(query: SQL): string {
  return `copy (${literalDialect.sqlToQuery(query).sql}) to stdout with (format csv, header)`;
}
