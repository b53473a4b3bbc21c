import { useState } from "react";

import { useSession } from "@/context/SessionContext";
import { ApiError } from "@/lib/api/errors";
import {
  CASE_REQUESTS,
  CASES_QUERY_KEY,
  type CaseDetail,
  type CaseKind,
} from "@/lib/cases/caseRequests";
import { CHARGES_QUERY_KEY } from "@/lib/charges/chargeRecords";

import { getCaseQueryKey } from "./useCases";

interface DecisionResult {
  /** False when an earlier decision prevented this one. */
  isAccepted: boolean;
  detail: CaseDetail;
}

type DecideCase = (decision: { isCancellation: boolean; note: string }) => Promise<DecisionResult>;

/** Returns a function that sends a decision at once, without the outbox, and updates the caches. */
export function useDecideCase(kind: CaseKind, caseId: string): DecideCase {
  const { api, queryClient, services } = useSession();
  const requests = CASE_REQUESTS[kind];
  // Every attempt has this id, so that a retry after a lost response is a replay.
  const [decisionId] = useState(services.generateUuid);

  async function handleConflict(error: unknown): Promise<DecisionResult> {
    if (!(error instanceof ApiError && error.status === 409)) throw error;
    return { isAccepted: false, detail: await requests.getCase(api, caseId) };
  }

  return async (decision) => {
    const result = await requests
      .decideCase(api, caseId, { ...decision, id: decisionId })
      .then((detail) => ({ isAccepted: true, detail }), handleConflict);

    queryClient.setQueryData(getCaseQueryKey(kind, caseId), result.detail);
    void queryClient.invalidateQueries({ queryKey: [CASES_QUERY_KEY] });
    void queryClient.invalidateQueries({ queryKey: [CHARGES_QUERY_KEY] });
    return result;
  };
}
