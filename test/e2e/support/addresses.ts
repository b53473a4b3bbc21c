/** The seeded development server, which also serves the exported phone app and the console. */
export const PREVIEW_URL = "http://127.0.0.1:4310";
