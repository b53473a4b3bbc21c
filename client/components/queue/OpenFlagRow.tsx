import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { ListRow } from "@/components/ui/ListRow";
import { useNow } from "@/hooks/ui/useNow";
import { formatAge } from "@shared/format/time";
import type { Flag } from "@shared/schemas/queue";

/** A vehicle's open flag outside the queue. It opens the flag, where the user can resolve it. */
export function OpenFlagRow({ item }: { item: Flag }): ReactNode {
  const navigation = useNavigation();
  const nowMs = useNow();
  return (
    <ListRow
      icon="flag"
      tone="warning"
      title={`Flagged ${formatAge(item.flaggedAt, nowMs)}`}
      subtitle={item.reason}
      maxSubtitleLineCount={2}
      onPress={() => navigation.navigate("Flag", { queueItemId: item.id })}
    />
  );
}
