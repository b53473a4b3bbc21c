import { exec } from "node:child_process";
import { promisify } from "node:util";

import createTestDatabase from "./createTestDatabase";

export { default as teardown } from "./dropTestDatabase";

/** Several test files run the production build of the server. */
export async function setup(): Promise<void> {
  await Promise.all([createTestDatabase(), promisify(exec)("npm run build:server")]);
}
