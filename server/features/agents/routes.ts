import type { Route } from "../../http/defineRoute";

export const agentRoutes: Route[] = [];
