import { sql } from "drizzle-orm";

import { connectDatabase } from "./database";
import { createLogger } from "../logger";

const LAST_TIMESTAMP = "9999-12-31T23:59:59.999";

/** Selects `LAST_TIMESTAMP` on a connection that starts with `setting`, as a server's default. */
async function selectLastTimestamp(setting: string) {
  const url = new URL(process.env.TEST_DATABASE_URL);
  url.searchParams.set("options", `-c ${setting}`);
  const database = connectDatabase(url.href, createLogger("error"));
  const { rows } = await database.execute(
    sql`select at::text as text, to_json(at) as json from timestamptz(${`${LAST_TIMESTAMP}Z`}::text) at`,
  );
  await database.$client.end();
  return rows[0];
}

it.each(["TimeZone=Europe/Berlin", "DateStyle=German"])(
  "reads ISO timestamps in UTC from a server with %s",
  async (setting) => {
    expect(await selectLastTimestamp(setting)).toEqual({
      text: "9999-12-31 23:59:59.999+00",
      json: `${LAST_TIMESTAMP}+00:00`,
    });
  },
);
