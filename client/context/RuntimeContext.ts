import { createContext, use } from "react";

import type { Runtime } from "@/lib/session/runtime";
import type { Services } from "@/services";

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error("useRuntime was called outside RuntimeContext");
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}
