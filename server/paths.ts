import path from "node:path";

/** This module runs from server/ as source and from dist/ when bundled; both are one level deep. */
const PROJECT_DIRECTORY = path.resolve(__dirname, "..");

export const MIGRATIONS_DIRECTORY = path.join(PROJECT_DIRECTORY, "server/db/migrations");
export const TEMPLATES_DIRECTORY = path.join(PROJECT_DIRECTORY, "server/templates");
export const CONSOLE_BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, "dist/admin");
