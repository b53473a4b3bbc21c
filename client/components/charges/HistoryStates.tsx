import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorState } from "@/components/ui/ErrorState";
import { Skeleton } from "@/components/ui/Skeleton";
import { SPACE } from "@/constants/theme";
import type { ChargeHistory } from "@/hooks/charges/useChargeHistory";
import { getErrorMessage } from "@/lib/api/errors";

const CARD_HEIGHT = 156;

interface EmptyHistoryProps {
  history: ChargeHistory;
  isFiltered: boolean;
  onClearFilter: () => void;
}

export function EmptyHistory({ history, isFiltered, onClearFilter }: EmptyHistoryProps): ReactNode {
  const { isLoading, error, refreshHistory } = history;
  if (isLoading) return <Skeleton height={CARD_HEIGHT} count={3} />;
  if (error) {
    const title = isFiltered ? "No match on this phone" : "Couldn't load your charges";
    return <ErrorState title={title} error={error} onRetry={refreshHistory} />;
  }
  if (isFiltered) {
    return (
      <EmptyState
        icon="search"
        title="No matching charges"
        message="Try another plate, reference, date or status."
      >
        <Button label="Clear filters" variant="secondary" onPress={onClearFilter} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="file-text"
      title="No charges yet"
      message="Charges that you issue appear here, ready to view and reprint."
    />
  );
}

export function HistoryFooter({ history }: { history: ChargeHistory }): ReactNode {
  const { charges, isLoading, error, refreshHistory } = history;
  if (charges.length === 0) return null;

  return (
    <View style={styles.footer}>
      {isLoading && <Skeleton height={CARD_HEIGHT} />}
      {error && !isLoading && (
        <Banner
          tone="warning"
          icon="wifi-off"
          title="Older charges may be missing"
          message={getErrorMessage(error)}
        >
          <Button
            label="Try again"
            variant="secondary"
            size="small"
            onPress={() => void refreshHistory()}
          />
        </Banner>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: SPACE.md } });
