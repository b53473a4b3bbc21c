import { createContext, use } from "react";
import { useStore } from "zustand";

import type { Session } from "@/lib/session/session";
import type { Profile } from "@shared/schemas/accounts";

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error("useSession was called outside SessionContext");
  return session;
}

export function useProfile(): Profile {
  return useStore(useSession().profile);
}
