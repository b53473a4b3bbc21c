import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorState } from "@/components/ui/ErrorState";
import { List } from "@/components/ui/List";
import { Skeleton } from "@/components/ui/Skeleton";
import { StaleDataNotice } from "@/components/ui/StaleDataNotice";
import { SPACE } from "@/constants/theme";
import { useSession } from "@/context/SessionContext";
import { useCaseList } from "@/hooks/cases/useCases";
import { useNow } from "@/hooks/ui/useNow";
import type { CaseKind } from "@/lib/cases/caseRequests";
import { MINUTE_MS } from "@shared/rules/time";
import type { CaseListStatus } from "@shared/schemas/decisions";

import { CASE_ICONS } from "./caseAppearances";
import { CaseCard } from "./CaseCard";

const CARD_HEIGHT = 180;

const NO_OPEN_CASE_MESSAGES: Record<CaseKind, string> = {
  dispute: "When a motorist disputes a charge on the portal, it appears here.",
  review: "Overrides, void requests and other charges that need a second look appear here.",
};

interface CaseListProps {
  kind: CaseKind;
  status: CaseListStatus;
  onOpenCase: (caseId: string) => void;
}

export function CaseList({ kind, status, onOpenCase }: CaseListProps): ReactNode {
  const { clock } = useSession();
  const nowMs = useNow(MINUTE_MS);
  const {
    data,
    dataUpdatedAt,
    error,
    isFetching,
    isFetchingNextPage,
    hasNextPage,
    fetchNextPage,
    refetch,
  } = useCaseList(kind, status);
  const hasCases = data !== undefined && data.length > 0;

  function renderEmptyList(): ReactNode {
    if (error) {
      return <ErrorState title={`Couldn't load ${kind}s`} error={error} onRetry={refetch} />;
    }
    if (!data) return <Skeleton height={CARD_HEIGHT} count={3} />;
    return status === "open" ? (
      <EmptyState
        icon="check-circle"
        tone="success"
        title={`No open ${kind}s`}
        message={NO_OPEN_CASE_MESSAGES[kind]}
      />
    ) : (
      <EmptyState
        icon={CASE_ICONS[kind]}
        title={`No decided ${kind}s yet`}
        message="Each decision is kept here with its note."
      />
    );
  }

  function loadNextPage(): void {
    if (hasNextPage && !isFetching && !error) void fetchNextPage();
  }

  return (
    <>
      {error && hasCases && (
        <View style={styles.banner}>
          <StaleDataNotice
            syncedAtMs={clock.correctDeviceTime(dataUpdatedAt)}
            error={error}
            onRetry={refetch}
          />
        </View>
      )}
      <List
        data={data}
        keyExtractor={(summary) => summary.id}
        renderItem={({ item }) => (
          <CaseCard summary={item} nowMs={nowMs} onPress={() => onOpenCase(item.id)} />
        )}
        ListEmptyComponent={<>{renderEmptyList()}</>}
        ListFooterComponent={isFetchingNextPage ? <Skeleton height={CARD_HEIGHT} /> : null}
        ListFooterComponentStyle={styles.footer}
        onEndReached={loadNextPage}
        onRefresh={refetch}
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
  footer: { paddingTop: SPACE.md },
});
