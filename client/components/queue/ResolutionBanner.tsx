import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { useResolutionSummary } from "@/hooks/queue/useResolutionSummary";
import type { Flag } from "@shared/schemas/queue";

import { getResolutionAppearance } from "./outcomeAppearance";

export function ResolutionBanner({ item }: { item: Flag }): ReactNode {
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
