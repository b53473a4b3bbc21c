import { queryOptions } from "@tanstack/react-query";

import type { Profile } from "@shared/schemas/accounts";
import { getConsoleProfileEndpoint } from "@shared/schemas/console/auth";
import { getReferenceDataEndpoint, type ReferenceData } from "@shared/schemas/console/overview";

import { callEndpoint } from "./api";
import { isUnauthenticatedError } from "./errors";

/** What every page needs: the administrator, the operator, and the names of zones and codes. */
export type Session = Profile & ReferenceData;

/** Returns null when nobody is signed in. */
async function fetchSession(): Promise<Session | null> {
  try {
    const profile = await callEndpoint(getConsoleProfileEndpoint, {});
    return { ...profile, ...(await callEndpoint(getReferenceDataEndpoint, {})) };
  } catch (error) {
    if (isUnauthenticatedError(error)) return null;
    throw error;
  }
}

export const sessionQuery = queryOptions({ queryKey: ["session"], queryFn: fetchSession });
