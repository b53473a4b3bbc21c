import type { Route } from "../../http/defineRoute";

export const importRoutes: Route[] = [];
