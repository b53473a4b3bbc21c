import { useNavigation, usePreventRemove } from "@react-navigation/native";

import { useServices } from "@/context/RuntimeContext";
import type { ConfirmationRequest } from "@/services/system";

import { useAction } from "./useAction";

/** While `hasUnsavedText`, asks `question` before the screen closes. */
export function useDiscardConfirmation(
  hasUnsavedText: boolean,
  question: Pick<ConfirmationRequest, "title" | "message">,
): void {
  const navigation = useNavigation();
  const { dialogs } = useServices();

  const [confirmLeaving] = useAction(async (leaveScreen: () => void) => {
    const labels = { confirmLabel: "Discard", cancelLabel: "Keep editing" };
    if (await dialogs.askConfirmation({ ...question, ...labels, isDestructive: true })) {
      leaveScreen();
    }
  });
  usePreventRemove(hasUnsavedText, ({ data }) =>
    confirmLeaving(() => navigation.dispatch(data.action)),
  );
}
