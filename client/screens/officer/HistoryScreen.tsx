import { type ReactNode, useState } from "react";

import { ChargeCard } from "@/components/charges/ChargeCard";
import { HistoryFilters } from "@/components/charges/HistoryFilters";
import { EmptyHistory, HistoryFooter } from "@/components/charges/HistoryStates";
import { Badge } from "@/components/ui/Badge";
import { List } from "@/components/ui/List";
import { ScreenFrame } from "@/components/ui/Screen";
import { TabHeader } from "@/components/ui/ScreenHeader";
import { SectionTitle } from "@/components/ui/Section";
import { useProfile } from "@/context/SessionContext";
import { useChargeHistory } from "@/hooks/charges/useChargeHistory";
import { useIsOnline } from "@/hooks/sync/useIsOnline";
import { useToday } from "@/hooks/ui/useToday";
import {
  buildHistoryEntries,
  EMPTY_CHARGE_FILTER,
  isFilterActive,
} from "@/lib/charges/chargeHistory";
import { formatRelativeDay } from "@shared/format/time";

export default function HistoryScreen(): ReactNode {
  const { timeZone } = useProfile().operator;
  const today = useToday();
  const isOnline = useIsOnline();
  const [filter, setFilter] = useState(EMPTY_CHARGE_FILTER);
  const history = useChargeHistory(filter);

  return (
    <ScreenFrame
      header={
        <TabHeader
          title="History"
          trailing={!isOnline && <Badge label="Offline" tone="warning" icon="wifi-off" />}
        />
      }
    >
      <HistoryFilters filter={filter} onChange={setFilter} />
      <List
        // The list of another filter starts at the top.
        key={JSON.stringify(filter)}
        data={buildHistoryEntries(history.charges, timeZone)}
        keyExtractor={(entry) => (entry.type === "day" ? entry.day : entry.charge.id)}
        getItemType={(entry) => entry.type}
        renderItem={({ item }) =>
          item.type === "day" ? (
            <SectionTitle title={formatRelativeDay(item.day, today)} />
          ) : (
            <ChargeCard charge={item.charge} />
          )
        }
        ListEmptyComponent={
          <EmptyHistory
            history={history}
            isFiltered={isFilterActive(filter)}
            onClearFilter={() => setFilter(EMPTY_CHARGE_FILTER)}
          />
        }
        ListFooterComponent={<HistoryFooter history={history} />}
        onEndReached={history.loadNextPage}
        onRefresh={history.refreshHistory}
      />
    </ScreenFrame>
  );
}
