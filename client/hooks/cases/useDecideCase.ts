import { useState } from "react";

import { useSession } from "@/context/SessionContext";
import { ApiError } from "@/lib/api/errors";
import {
  CASE_REQUESTS,
  type CaseDecision,
  type CaseDetail,
  type CaseKind,
  CASES_QUERY_KEY,
} from "@/lib/cases/caseRequests";
import { formatConflict } from "@/lib/cases/caseText";
import { CHARGES_QUERY_KEY } from "@/lib/charges/chargeRecords";
import { playSuccessHaptic } from "@/services/haptics";

import { getCaseQueryKey } from "./useCases";

type DecideCase = (decision: Omit<CaseDecision, "id">) => Promise<void>;

/** Returns a function that sends a decision at once, without the outbox, and shows its result. */
export function useDecideCase(kind: CaseKind, caseId: string): DecideCase {
  const { api, queryClient, services, toasts } = useSession();
  const requests = CASE_REQUESTS[kind];
  // Every attempt has this id, so that a retry after a lost response is recognised.
  const [decisionId] = useState(services.generateUuid);

  function fetchAfterConflict(error: unknown): Promise<CaseDetail> {
    if (!(error instanceof ApiError && error.status === 409)) throw error;
    return requests.getCase(api, caseId);
  }

  function showResult(
    detail: CaseDetail,
    { isCancellation, note, reply = "", appealCode = "" }: Omit<CaseDecision, "id">,
  ): void {
    const hasSameReply =
      !("reply" in detail) ||
      ((detail.reply ?? "") === reply.trim() && (detail.appealCode ?? "") === appealCode.trim());
    if (detail.decisionId !== decisionId) {
      toasts.showToast({
        tone: "warning",
        message: formatConflict(detail),
        detail: "Your decision wasn't saved",
      });
    } else if (
      detail.note === note &&
      hasSameReply &&
      (detail.status === "cancelled") === isCancellation
    ) {
      playSuccessHaptic();
      toasts.showToast({ tone: "success", message: "Decision saved" });
    } else {
      toasts.showToast({
        tone: "warning",
        message: "Your earlier decision was saved",
        detail: "It can't be changed",
      });
    }
  }

  return async (decision) => {
    const detail = await requests
      .decideCase(api, caseId, { ...decision, id: decisionId })
      .catch(fetchAfterConflict);
    queryClient.setQueryData(getCaseQueryKey(kind, caseId), detail);
    void queryClient.invalidateQueries({ queryKey: [CASES_QUERY_KEY] });
    void queryClient.invalidateQueries({ queryKey: [CHARGES_QUERY_KEY] });
    showResult(detail, decision);
  };
}
