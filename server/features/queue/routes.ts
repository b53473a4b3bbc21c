import type { Route } from "../../http/defineRoute";

export const queueRoutes: Route[] = [];
