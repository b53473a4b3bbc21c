import type { Route } from "../../http/defineRoute";

export const vehicleRoutes: Route[] = [];
