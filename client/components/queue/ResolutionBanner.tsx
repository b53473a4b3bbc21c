import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Chip, ChipGroup } from "@/components/ui/Chip";
import { useSession } from "@/context/SessionContext";
import { useResolutionSummary } from "@/hooks/queue/useResolutionSummary";
import { useAction } from "@/hooks/ui/useAction";
import { AUTHORISED_REASONS } from "@shared/format/queue";
import { joinDetails } from "@shared/format/text";
import type { Flag } from "@shared/schemas/queue";

import { getResolutionAppearance } from "./outcomeAppearance";

export function ResolutionBanner({ item }: { item: Flag }): ReactNode {
  const navigation = useNavigation();
  const { queue, userId } = useSession();
  const [setReason] = useAction((reason: string) => queue.setOutcomeReason(item, reason));
  const summary = useResolutionSummary(item);
  const { outcome, chargeId } = item;
  const { label, icon } = getResolutionAppearance(item);

  return (
    <Banner
      tone="primary"
      icon={icon}
      title={outcome ? `Resolved: ${label.toLowerCase()}` : label}
      message={joinDetails(item.outcomeReason, summary)}
    >
      {outcome === "authorised" && item.resolvedBy === userId && !item.outcomeReason && (
        <ChipGroup>
          {AUTHORISED_REASONS.map((reason) => (
            <Chip key={reason} label={reason} onPress={() => setReason(reason)} />
          ))}
        </ChipGroup>
      )}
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
