import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { useSession } from "@/context/SessionContext";
import { canRequestVoid, listUnexpectedReviews } from "@/lib/charges/chargeRules";
import { REVIEW_REASON_LABELS } from "@shared/format/review";
import { isPrintable } from "@shared/rules/chargeState";
import type { Charge } from "@shared/schemas/charges";

/** What the officer must know about `charge` before printing its ticket, if anything. */
export function TicketBanner({ charge }: { charge: Charge }): ReactNode {
  const navigation = useNavigation();
  const { userId } = useSession();

  if (!isPrintable(charge)) {
    return (
      <Banner
        tone="danger"
        icon="x-circle"
        title={charge.isSuspended ? "This charge is on hold" : "This charge was cancelled"}
        message="There is nothing to pay, so it has no ticket."
        isBlocking
      />
    );
  }

  const reasons = listUnexpectedReviews(charge).map(({ reason }) => REVIEW_REASON_LABELS[reason]);
  if (reasons.length === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="eye"
      title="Check before you print"
      message={`${reasons.join(". ")}. A supervisor will review this charge.`}
      isBlocking
    >
      {canRequestVoid(charge, userId) && (
        <Button
          label="Request void"
          variant="secondary"
          size="small"
          onPress={() =>
            navigation.navigate("ChargeText", { chargeId: charge.id, purpose: "voidRequest" })
          }
        />
      )}
    </Banner>
  );
}
