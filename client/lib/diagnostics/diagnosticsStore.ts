import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { Dependencies } from "@/lib/dependencies";
import { createStoredValue } from "@/lib/storage/storedValue";
import {
  createDiagnosticReportEndpoint,
  MAX_STACK_FRAME_COUNT,
  MAX_STACK_FRAME_LENGTH,
} from "@shared/schemas/diagnostics";

/** Captures the function name and the position of `at name (file:line:column)`. */
const STACK_FRAME_PATTERN = /^\s+at (?:async |new )?([\w$.<>]+) \(.*:(\d+:\d+)\)$/gm;

/** Sends error reports to the operator's own server, once the user has opted in. */
export interface DiagnosticsStore extends StoreApi<{ isEnabled: boolean }> {
  setEnabled: (isEnabled: boolean) => Promise<void>;
}

function listStackFrames({ stack = "" }: Error): string[] {
  return Array.from(stack.matchAll(STACK_FRAME_PATTERN), ([, functionName, position]) =>
    `${functionName} ${position}`.slice(-MAX_STACK_FRAME_LENGTH),
  ).slice(0, MAX_STACK_FRAME_COUNT);
}

export async function createDiagnosticsStore(
  dependencies: Dependencies<
    "api" | "onClose" | "onError" | "reportError" | "services" | "storage"
  >,
): Promise<DiagnosticsStore> {
  const { api, onClose, onError, reportError, services, storage } = dependencies;
  const { appLifecycle, generateUuid } = services;
  const storedConsent = createStoredValue(storage, "diagnosticsConsent", z.boolean());
  const initialConsent = await storedConsent.readValue();
  const store = createStore(() => ({ isEnabled: initialConsent ?? false }));

  function sendReport(error: unknown): void {
    if (!store.getState().isEnabled || !(error instanceof Error)) return;
    const body = {
      id: generateUuid(),
      platform: appLifecycle.platform,
      appVersion: appLifecycle.appVersion,
      errorName: error.name,
      stackFrames: listStackFrames(error),
    };
    api.callEndpoint(createDiagnosticReportEndpoint, { body }).catch(reportError);
  }

  onClose(onError(sendReport));
  return {
    ...store,
    setEnabled: (isEnabled) => {
      store.setState({ isEnabled });
      return storedConsent.writeValue(isEnabled);
    },
  };
}
