import { createContext } from "react";

import { createTapGuard } from "@/lib/taps/tapGuard";
import { systemClock } from "@/services/systemClock";

export const TapGuardContext = createContext(createTapGuard(systemClock));

/** Names the controls below it for `TapGuard.guardGroups`. */
export const TapGroupContext = createContext<string | null>(null);
