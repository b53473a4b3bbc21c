import type { Route } from "../../http/defineRoute";

export const consoleRoutes: Route[] = [];
