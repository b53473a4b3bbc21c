import type { ReactNode } from "react";
import { useStore } from "zustand";

import { Button } from "@/components/ui/Button";
import { useRuntime } from "@/context/RuntimeContext";
import { useSession } from "@/context/SessionContext";
import { useDuty } from "@/hooks/shifts/useDuty";
import { useSyncSummary } from "@/hooks/sync/useSyncSummary";
import { useAction } from "@/hooks/ui/useAction";
import { selectUnfinishedDraft } from "@/lib/issue/draftStore";
import { endShiftAndSignOut } from "@/lib/session/signOut";
import type { ConfirmationRequest } from "@/services/system";

function buildConfirmation({
  isOnDuty,
  hasDraft,
}: {
  isOnDuty: boolean;
  hasDraft: boolean;
}): ConfirmationRequest {
  const draftWarning = hasDraft ? "Your unfinished charge and its photos will be deleted. " : "";
  return {
    title: isOnDuty ? "Sign out and end your shift?" : "Sign out?",
    message: `${draftWarning}You will need signal and a new code to sign in again.`,
    confirmLabel: "Sign out",
    cancelLabel: "Stay signed in",
    isDestructive: true,
  };
}

export function SignOutButton(): ReactNode {
  const session = useSession();
  const { auth, services } = useRuntime();
  const isOnDuty = useDuty().shift !== null;
  const hasDraft = useStore(session.draft, selectUnfinishedDraft) !== null;
  const { pendingItemCount } = useSyncSummary();

  const [signOut, isSigningOut] = useAction(async () => {
    // `endShiftAndSignOut` asks about the loss of pending items, but not about a draft.
    const needsConfirmation = hasDraft || pendingItemCount === 0;
    const confirmation = buildConfirmation({ isOnDuty, hasDraft });
    if (needsConfirmation && !(await services.dialogs.askConfirmation(confirmation))) return;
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
