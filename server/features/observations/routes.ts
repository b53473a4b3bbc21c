import type { Route } from "../../http/defineRoute";

export const observationRoutes: Route[] = [];
