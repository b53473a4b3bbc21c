import type { Route } from "../../http/defineRoute";

export const reviewRoutes: Route[] = [];
