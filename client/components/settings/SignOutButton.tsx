import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { useRuntime } from "@/context/RuntimeContext";
import { useSession } from "@/context/SessionContext";
import { useDuty } from "@/hooks/shift/useDuty";
import { useSyncSummary } from "@/hooks/sync/useSyncSummary";
import { useAction } from "@/hooks/useAction";
import { endShiftAndSignOut } from "@/lib/session/signOut";
import type { ConfirmationRequest } from "@/services/system";

const ON_DUTY_CONFIRMATION: ConfirmationRequest = {
  title: "Sign out and end your shift?",
  message: "You will need signal and a new code to sign in again.",
  confirmLabel: "Sign out",
  cancelLabel: "Stay signed in",
  isDestructive: true,
};

export function SignOutButton(): ReactNode {
  const session = useSession();
  const { auth, services } = useRuntime();
  const { shift } = useDuty();
  const { pendingItemCount } = useSyncSummary();

  const [signOut, isSigningOut] = useAction(async () => {
    // With pending items, `endShiftAndSignOut` asks about their loss instead.
    const needsConfirmation = shift !== null && pendingItemCount === 0;
    if (needsConfirmation && !(await services.dialogs.askConfirmation(ON_DUTY_CONFIRMATION))) {
      return;
    }
    await endShiftAndSignOut(session, auth);
  });

  return (
    <Button
      label="Sign out"
      icon="log-out"
      variant="danger"
      isLoading={isSigningOut}
      onPress={signOut}
    />
  );
}
