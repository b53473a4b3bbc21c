import { type ReactNode, useEffect, useState } from "react";

import { ChargeHero } from "@/components/charges/ChargeHero";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { TextField } from "@/components/ui/TextField";
import { useSession } from "@/context/SessionContext";
import { useCharge } from "@/hooks/charges/useCharges";
import { useAction } from "@/hooks/ui/useAction";
import { useDiscardConfirmation } from "@/hooks/ui/useDiscardConfirmation";
import type { ScreenProps } from "@/navigation/routes";
import { voidRequestSchema } from "@shared/schemas/chargeReviews";

const reasonSchema = voidRequestSchema.shape.reason;

export default function VoidRequestScreen({
  navigation,
  route,
}: ScreenProps<"VoidRequest">): ReactNode {
  const { chargeId } = route.params;
  const { charges, toasts } = useSession();
  const { charge } = useCharge(chargeId);
  const [reasonText, setReasonText] = useState("");
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const reason = reasonSchema.safeParse(reasonText);

  const [submitRequest, isSubmitting] = useAction(async () => {
    setHasSubmitted(true);
    if (!reason.success) return;
    await charges.requestVoid(chargeId, reason.data);
    toasts.showToast({ tone: "success", message: "Void request saved" });
    setIsSaved(true);
  }, "Couldn't save the request. Try again.");

  useDiscardConfirmation(reasonText.trim() !== "" && !isSaved, {
    title: "Discard this request?",
    message: "The reason that you typed will be lost.",
  });
  // The screen closes after the render that turns the confirmation off.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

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
        maxLength={reasonSchema.maxLength ?? undefined}
        multiline
        autoFocus
      />
    </Screen>
  );
}
