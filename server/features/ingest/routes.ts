import type { Route } from "../../http/defineRoute";

export const ingestRoutes: Route[] = [];
