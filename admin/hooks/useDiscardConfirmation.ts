import { useDisclosure } from "@mantine/hooks";

import { useUnsavedChangesBlocker } from "./useUnsavedChangesBlocker";

interface DiscardConfirmation {
  isConfirming: boolean;
  requestClose: () => void;
  confirmDiscard: () => void;
  cancelDiscard: () => void;
}

/** While `isDirty`, closing a dialog or navigating away from it needs a confirmation. */
export function useDiscardConfirmation(isDirty: boolean, onClose: () => void): DiscardConfirmation {
  const blocker = useUnsavedChangesBlocker(isDirty);
  const [isCloseRequested, closeRequest] = useDisclosure();
  return {
    isConfirming: isCloseRequested || blocker.state === "blocked",
    requestClose: isDirty ? closeRequest.open : onClose,
    confirmDiscard: blocker.proceed ?? onClose,
    cancelDiscard: () => {
      blocker.reset?.();
      closeRequest.close();
    },
  };
}
