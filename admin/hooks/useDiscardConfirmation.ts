import { useDisclosure } from "@mantine/hooks";

import { useUnsavedChanges } from "./useUnsavedChanges";

interface DiscardConfirmation {
  isConfirming: boolean;
  requestClose: () => void;
  confirmDiscard: () => void;
  cancelDiscard: () => void;
}

/** While `isDirty`, closing a dialog or navigating away from it needs a confirmation. */
export function useDiscardConfirmation(isDirty: boolean, onClose: () => void): DiscardConfirmation {
  useUnsavedChanges(isDirty);
  const [isConfirming, confirmation] = useDisclosure();
  return {
    isConfirming,
    requestClose: isDirty ? confirmation.open : onClose,
    confirmDiscard: onClose,
    cancelDiscard: confirmation.close,
  };
}
