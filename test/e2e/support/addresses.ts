/** Two runs on one machine need different ports. Their databases are named after the port. */
export const PREVIEW_PORT = process.env.PREVIEW_PORT ?? "4310";

/** The seeded development server, which also serves the exported phone app and the console. */
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
