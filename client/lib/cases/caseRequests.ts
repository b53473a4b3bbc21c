import type { ApiClient } from "@/lib/api/apiClient";
import type { Page } from "@shared/schemas/common";
import type { CaseListQuery } from "@shared/schemas/decisions";
import {
  decideDisputeEndpoint,
  type DisputeDecision,
  type DisputeDetail,
  type DisputeSummary,
  getDisputeEndpoint,
  listDisputesEndpoint,
} from "@shared/schemas/disputes";
import {
  decideReviewEndpoint,
  getReviewEndpoint,
  listReviewsEndpoint,
  type ReviewDetail,
  type ReviewSummary,
} from "@shared/schemas/reviews";

/** Every TanStack Query that returns disputes or reviews has a key that starts with this. */
export const CASES_QUERY_KEY = "cases";

export type CaseKind = "dispute" | "review";
export type CaseSummary = DisputeSummary | ReviewSummary;
export type CaseDetail = DisputeDetail | ReviewDetail;

export interface CaseDecision extends Omit<DisputeDecision, "decision"> {
  isCancellation: boolean;
}

interface CaseRequests {
  listCases: (api: ApiClient, query: CaseListQuery) => Promise<Page<CaseSummary>>;
  getCase: (api: ApiClient, id: string) => Promise<CaseDetail>;
  decideCase: (api: ApiClient, id: string, decision: CaseDecision) => Promise<CaseDetail>;
}

export const CASE_REQUESTS: Record<CaseKind, CaseRequests> = {
  dispute: {
    listCases: (api, query) => api.callEndpoint(listDisputesEndpoint, { query }),
    getCase: (api, id) => api.callEndpoint(getDisputeEndpoint, { params: { id } }),
    decideCase: (api, id, { isCancellation, ...fields }) =>
      api.callEndpoint(decideDisputeEndpoint, {
        params: { id },
        body: { ...fields, decision: isCancellation ? "cancelled" : "upheld" },
      }),
  },
  review: {
    listCases: (api, query) => api.callEndpoint(listReviewsEndpoint, { query }),
    getCase: (api, id) => api.callEndpoint(getReviewEndpoint, { params: { id } }),
    decideCase: (api, id, { isCancellation, ...fields }) =>
      api.callEndpoint(decideReviewEndpoint, {
        params: { id },
        body: { ...fields, decision: isCancellation ? "cancelled" : "confirmed" },
      }),
  },
};
