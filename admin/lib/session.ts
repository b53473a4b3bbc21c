import { type QueryClient, queryOptions } from "@tanstack/react-query";

import type { Profile } from "@shared/schemas/accounts";
import { SIGN_IN_CODE_LENGTH } from "@shared/schemas/auth";
import {
  getConsoleProfileEndpoint,
  signOutOfConsoleEndpoint,
  startConsoleSignInEndpoint,
} from "@shared/schemas/console/auth";
import { getReferenceDataEndpoint, type ReferenceData } from "@shared/schemas/console/overview";

import { ApiError, callEndpoint } from "./api";
import { isUnauthenticatedError } from "./errors";

/** What every page needs: the administrator, the operator, and the names of zones and codes. */
export type Session = Profile & ReferenceData & { isExpired: boolean };

const SESSION_KEY = "session";

/** Its data is null before the first sign-in and after a sign-out. */
export const sessionQuery = queryOptions({
  queryKey: [SESSION_KEY],
  queryFn: ({ client }) => fetchSession(client),
});

export function markSessionExpired(queryClient: QueryClient): Session | null {
  const session = queryClient.getQueryData(sessionQuery.queryKey);
  const expiredSession = session ? { ...session, isExpired: true } : null;
  queryClient.setQueryData(sessionQuery.queryKey, expiredSession);
  return expiredSession;
}

async function fetchSession(queryClient: QueryClient): Promise<Session | null> {
  try {
    const profile = await callEndpoint(getConsoleProfileEndpoint, {});
    const referenceData = await callEndpoint(getReferenceDataEndpoint, {});
    // The previous administrator in this tab may belong to another operator.
    if (profile.user.id !== queryClient.getQueryData(sessionQuery.queryKey)?.user.id) {
      queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== SESSION_KEY });
    }
    return { ...profile, ...referenceData, isExpired: false };
  } catch (error) {
    if (isUnauthenticatedError(error)) return markSessionExpired(queryClient);
    throw error;
  }
}

export async function signOut(queryClient: QueryClient): Promise<void> {
  try {
    await callEndpoint(signOutOfConsoleEndpoint, {});
  } catch (error) {
    if (!isUnauthenticatedError(error)) throw error;
  }
  queryClient.setQueryData(sessionQuery.queryKey, null);
}

export interface CodeRequest {
  email: string;
  codeLength: number;
  /** Whether a limit prevented a new six-digit code, so that another emailed code applies. */
  isLimited: boolean;
}

export async function requestSignInCode(email: string): Promise<CodeRequest> {
  try {
    await callEndpoint(startConsoleSignInEndpoint, { body: { email } });
    return { email, codeLength: SIGN_IN_CODE_LENGTH, isLimited: false };
  } catch (error) {
    if (!(error instanceof ApiError && error.details.codeLength)) throw error;
    return { email, codeLength: error.details.codeLength, isLimited: true };
  }
}
