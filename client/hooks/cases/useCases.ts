import { useIsFocused } from "@react-navigation/native";
import {
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useSession } from "@/context/SessionContext";
import {
  CASE_REQUESTS,
  CASES_QUERY_KEY,
  type CaseDetail,
  type CaseKind,
  type CaseSummary,
} from "@/lib/cases/caseRequests";
import { type CaseListStatus, countOpenCasesEndpoint } from "@shared/schemas/decisions";

/** Both counts are 0 until the first response. */
export function useOpenCaseCounts(): Record<CaseKind, number> {
  const { api } = useSession();
  const { data } = useQuery({
    queryKey: [CASES_QUERY_KEY, "openCounts"],
    queryFn: () => api.callEndpoint(countOpenCasesEndpoint, {}),
    subscribed: useIsFocused(),
  });
  return { dispute: data?.disputeCount ?? 0, review: data?.reviewCount ?? 0 };
}

export function useCaseList(
  kind: CaseKind,
  status: CaseListStatus,
): UseInfiniteQueryResult<CaseSummary[]> {
  const { api } = useSession();
  return useInfiniteQuery({
    queryKey: [CASES_QUERY_KEY, kind, "list", status],
    queryFn: ({ pageParam }) => CASE_REQUESTS[kind].listCases(api, { status, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.cursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}

export function getCaseQueryKey(kind: CaseKind, caseId: string): QueryKey {
  return [CASES_QUERY_KEY, kind, "detail", caseId];
}

export function useCaseDetail(kind: CaseKind, caseId: string): UseQueryResult<CaseDetail> {
  const { api } = useSession();
  return useQuery({
    queryKey: getCaseQueryKey(kind, caseId),
    queryFn: () => CASE_REQUESTS[kind].getCase(api, caseId),
  });
}
