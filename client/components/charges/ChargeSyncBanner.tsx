import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { useOutboxItems } from "@/hooks/sync/useOutboxItems";
import { hasRefusedWrite } from "@/lib/charges/chargeSync";
import type { Charge } from "@shared/schemas/charges";

/** Shows nothing for a charge that the server has accepted. */
export function ChargeSyncBanner({ charge }: { charge: Charge }): ReactNode {
  const navigation = useNavigation();
  const outboxItems = useOutboxItems();
  const isQueued = charge.status === "queued_offline";

  if (hasRefusedWrite(charge.id, outboxItems)) {
    return (
      <Banner
        tone="danger"
        icon="alert-triangle"
        title={isQueued ? "Couldn't sync this charge" : "Couldn't sync part of this charge"}
        message="It is still saved on this phone."
      >
        <Button
          label="See why"
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate("SyncStatus")}
        />
      </Banner>
    );
  }
  if (!isQueued) return null;
  return (
    <Banner
      tone="warning"
      icon="smartphone"
      title="Saved on this phone"
      message="It will sync by itself when there is a connection."
    />
  );
}
