import type { ReactNode } from "react";

import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorState } from "@/components/ui/ErrorState";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { Skeleton } from "@/components/ui/Skeleton";
import { useCharge } from "@/hooks/charges/useCharges";
import type { Charge } from "@shared/schemas/charges";

interface ChargeLoaderProps {
  chargeId: string;
  /** The title of the loading and error screens. */
  title: string;
  children: (charge: Charge, refetchCharge: () => Promise<unknown>) => ReactNode;
}

/** Renders the screen that `children` returns once the charge is available. */
export function ChargeLoader({ chargeId, title, children }: ChargeLoaderProps): ReactNode {
  const { charge, isErased, error, refetchCharge } = useCharge(chargeId);
  if (charge) return children(charge, refetchCharge);

  return (
    <Screen header={<StackHeader title={title} />}>
      {isErased && (
        <EmptyState
          icon="trash-2"
          title="No longer held"
          message="The office has erased this charge."
        />
      )}
      {error && (
        <ErrorState title="Couldn't load this charge" error={error} onRetry={refetchCharge} />
      )}
      {!isErased && !error && <Skeleton height={140} count={3} />}
    </Screen>
  );
}
