import type { Route } from "../../http/defineRoute";

export const photoRoutes: Route[] = [];
