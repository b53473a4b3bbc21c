import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { useSession } from "@/context/SessionContext";
import { useSyncNotices } from "@/hooks/sync/useSyncNotices";
import { useAction } from "@/hooks/ui/useAction";
import { useNow } from "@/hooks/ui/useNow";
import { joinDetails } from "@shared/format/text";
import { formatAge } from "@shared/format/time";

const PAGE_SIZE = 10;

export function SyncNoticeSection(): ReactNode {
  const navigation = useNavigation();
  const { syncNotices } = useSession();
  const notices = useSyncNotices();
  const nowMs = useNow();
  const shownNotices = notices.slice(0, PAGE_SIZE);
  const [dismissShownNotices] = useAction(() =>
    syncNotices.dismissNotices(shownNotices.map(({ id }) => id)),
  );

  if (notices.length === 0) return null;
  return (
    <Section title={`Updates · ${notices.length}`}>
      <Card>
        {shownNotices.map(({ id, tone, message, detail, chargeId, createdAt }) => (
          <ListRow
            key={id}
            icon="bell"
            tone={tone}
            title={message}
            subtitle={joinDetails(detail, formatAge(createdAt, nowMs))}
            onPress={chargeId ? () => navigation.navigate("ChargeDetail", { chargeId }) : undefined}
          />
        ))}
        <Button
          label={notices.length > PAGE_SIZE ? "Got it, show more" : "Got it"}
          variant="secondary"
          size="small"
          onPress={dismissShownNotices}
        />
      </Card>
    </Section>
  );
}
