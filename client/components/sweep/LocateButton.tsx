import type { ReactNode } from "react";

import { IconButton } from "@/components/ui/IconButton";
import { useSession } from "@/context/SessionContext";
import { useAction } from "@/hooks/ui/useAction";
import { NO_FIX_MESSAGE, waitForFreshFix } from "@/lib/sweep/waitForFreshFix";
import type { Coordinates } from "@shared/schemas/common";

export function LocateButton({
  onLocate,
}: {
  onLocate: (position: Coordinates) => void;
}): ReactNode {
  const session = useSession();
  const { showToast } = session.toasts;
  const [openSettings] = useAction(session.services.permissions.openSystemSettings);

  const [locateUser, isLocating] = useAction(async () => {
    if (!(await session.permissions.requestPermission("location"))) {
      const action = { label: "Settings", onPress: openSettings };
      showToast({ tone: "warning", message: "Precise location is off", action });
      return;
    }
    const fix = await waitForFreshFix(session);
    if (fix) onLocate(fix);
    else showToast({ tone: "warning", message: NO_FIX_MESSAGE });
  });

  return (
    <IconButton
      icon="crosshair"
      variant="floating"
      accessibilityLabel="Show my position"
      isDisabled={isLocating}
      onPress={locateUser}
    />
  );
}
