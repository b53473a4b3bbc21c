import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import type { QueueItem } from "@shared/schemas/queue";

import { getResolutionAppearance } from "./outcomeAppearance";
import { useResolutionSummary } from "../../hooks/queue/useResolutionSummary";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";

export function ResolutionBanner({ item }: { item: QueueItem }): ReactNode {
  const navigation = useNavigation();
  const summary = useResolutionSummary(item);
  const { outcome, chargeId } = item;
  const { label, icon } = getResolutionAppearance(item);

  return (
    <Banner
      tone="primary"
      icon={icon}
      title={outcome ? `Resolved: ${label.toLowerCase()}` : label}
      message={summary}
    >
      {chargeId !== null && (
        <Button
          label="View charge"
          size="small"
          onPress={() => navigation.navigate("ChargeDetail", { chargeId })}
        />
      )}
    </Banner>
  );
}
