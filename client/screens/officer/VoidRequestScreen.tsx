import { usePreventRemove } from "@react-navigation/native";
import { type ReactNode, useRef, useState } from "react";

import { ChargeHero } from "@/components/charges/ChargeHero";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { TextField } from "@/components/ui/TextField";
import { useSession } from "@/context/SessionContext";
import { useAction } from "@/hooks/useAction";
import { useCharge } from "@/hooks/useCharges";
import type { ScreenProps } from "@/navigation/routes";
import type { ConfirmationRequest } from "@/services/system";
import { voidRequestSchema } from "@shared/schemas/chargeReviews";

const DISCARD_CONFIRMATION: ConfirmationRequest = {
  title: "Discard this request?",
  message: "The reason that you typed will be lost.",
  confirmLabel: "Discard",
  cancelLabel: "Keep editing",
  isDestructive: true,
};

export default function VoidRequestScreen({
  navigation,
  route,
}: ScreenProps<"VoidRequest">): ReactNode {
  const { chargeId } = route.params;
  const { charges, services, toasts } = useSession();
  const { charge } = useCharge(chargeId);
  const [reasonText, setReasonText] = useState("");
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isSavedRef = useRef(false);
  const reason = voidRequestSchema.shape.reason.safeParse(reasonText);

  const [submitRequest, isSubmitting] = useAction(async () => {
    setHasSubmitted(true);
    if (!reason.success) return;
    await charges.requestVoid(chargeId, reason.data);
    isSavedRef.current = true;
    toasts.showToast({ tone: "success", message: "Void request saved" });
    navigation.goBack();
  }, "Couldn't save the request. Please try again.");

  const [confirmLeaving] = useAction(async (leaveScreen: () => void) => {
    if (isSavedRef.current || (await services.dialogs.askConfirmation(DISCARD_CONFIRMATION))) {
      leaveScreen();
    }
  });
  usePreventRemove(reasonText.trim() !== "", ({ data }) =>
    confirmLeaving(() => navigation.dispatch(data.action)),
  );

  return (
    <Screen
      header={<StackHeader title="Request void" />}
      footer={
        <Button
          label="Send request"
          icon="send"
          flexGrow={1}
          isLoading={isSubmitting}
          onPress={submitRequest}
        />
      }
    >
      {charge && <ChargeHero charge={charge} />}
      <TextField
        label="Reason"
        placeholder="Why should this charge be voided?"
        hint="A supervisor decides. The charge stands until then."
        error={hasSubmitted ? reason.error?.issues[0]?.message : undefined}
        value={reasonText}
        onChangeText={setReasonText}
        multiline
        autoFocus
      />
    </Screen>
  );
}
