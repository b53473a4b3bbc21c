import type { ReactNode } from "react";

import { FlagDetails } from "@/components/queue/FlagDetails";
import { ResolutionBanner } from "@/components/queue/ResolutionBanner";
import { ResolveButton } from "@/components/queue/ResolveButton";
import { ErrorState } from "@/components/ui/ErrorState";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { Skeleton } from "@/components/ui/Skeleton";
import { useSession } from "@/context/SessionContext";
import { useFlag } from "@/hooks/queue/useFlags";
import type { ScreenProps } from "@/navigation/routes";

export default function FlagScreen({ route, navigation }: ScreenProps<"Flag">): ReactNode {
  const { syncNow } = useSession();
  const { item, error, refetchItem } = useFlag(route.params.queueItemId);
  const header = <StackHeader title="Flagged vehicle" />;

  if (!item) {
    return (
      <Screen header={header}>
        {error ? (
          <ErrorState title="Couldn't load this flag" error={error} onRetry={refetchItem} />
        ) : (
          <Skeleton height={180} count={3} />
        )}
      </Screen>
    );
  }

  const isOpen = item.status === "open";
  return (
    <Screen
      // A notification can replace the item while this screen is showing.
      key={item.id}
      header={header}
      onRefresh={syncNow}
      footer={isOpen && <ResolveButton item={item} onResolved={() => navigation.goBack()} />}
    >
      {!isOpen && <ResolutionBanner item={item} />}
      <FlagDetails item={item} />
    </Screen>
  );
}
