import { type ReactNode, useEffect, useState } from "react";
import type { z } from "zod";

import { ChargeHero } from "@/components/charges/ChargeHero";
import { Button, type ButtonProps } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { TextField } from "@/components/ui/TextField";
import { useSession } from "@/context/SessionContext";
import { useCharge } from "@/hooks/charges/useCharges";
import { useAction } from "@/hooks/ui/useAction";
import { useDiscardConfirmation } from "@/hooks/ui/useDiscardConfirmation";
import { CHARGES_QUERY_KEY } from "@/lib/charges/chargeRecords";
import type { Session } from "@/lib/session/session";
import type { RootRoutes, ScreenProps } from "@/navigation/routes";
import { noteRequestSchema } from "@shared/schemas/chargeNotes";
import { voidRequestSchema } from "@shared/schemas/chargeReviews";
import { cancelChargeEndpoint, cancellationSchema } from "@shared/schemas/charges";

interface TextForm {
  title: string;
  field: { label: string; placeholder: string; hint: string };
  schema: z.ZodString;
  button: Pick<ButtonProps, "label" | "icon" | "variant">;
  successMessage: string;
  /** `id` is the same for every attempt. */
  saveText: (
    session: Session,
    input: { id: string; chargeId: string; text: string },
  ) => Promise<void>;
}

const FORMS: Record<RootRoutes["ChargeText"]["purpose"], TextForm> = {
  voidRequest: {
    title: "Request void",
    field: {
      label: "Reason",
      placeholder: "Why should this charge be voided?",
      hint: "A supervisor decides. The charge stands until then.",
    },
    schema: voidRequestSchema.shape.reason,
    button: { label: "Send request", icon: "send" },
    successMessage: "Void request saved",
    saveText: ({ charges }, { chargeId, text }) => charges.requestVoid(chargeId, text),
  },
  note: {
    title: "Add note",
    field: {
      label: "Note",
      placeholder: "What happened, or what the driver said",
      hint: "The motorist doesn't see it. It can't be changed later.",
    },
    schema: noteRequestSchema.shape.text,
    button: { label: "Save note" },
    successMessage: "Note saved",
    saveText: ({ charges }, { chargeId, text }) => charges.addNote(chargeId, text),
  },
  cancellation: {
    title: "Cancel charge",
    field: {
      label: "Reason",
      placeholder: "Why is this charge cancelled?",
      hint: "This is final. The motorist doesn't see the reason.",
    },
    schema: cancellationSchema.shape.note,
    button: { label: "Confirm cancellation", variant: "danger" },
    successMessage: "Charge cancelled",
    saveText: async ({ api, charges, queryClient }, { id, chargeId, text }) => {
      await api.callEndpoint(cancelChargeEndpoint, {
        params: { id: chargeId },
        body: { id, note: text },
      });
      await Promise.all([
        charges.refreshItems(),
        queryClient.invalidateQueries({ queryKey: [CHARGES_QUERY_KEY] }),
      ]);
    },
  },
};

/** A form with one text about a charge. */
export default function ChargeTextScreen({
  navigation,
  route,
}: ScreenProps<"ChargeText">): ReactNode {
  const { chargeId, purpose } = route.params;
  const form = FORMS[purpose];
  const session = useSession();
  const { charge } = useCharge(chargeId);
  const [id] = useState(() => session.services.generateUuid());
  const [typedText, setTypedText] = useState("");
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const text = form.schema.safeParse(typedText);

  const [submitText, isSubmitting] = useAction(async () => {
    setHasSubmitted(true);
    if (!text.success) return;
    await form.saveText(session, { id, chargeId, text: text.data });
    session.toasts.showToast({ tone: "success", message: form.successMessage });
    setIsSaved(true);
  });

  useDiscardConfirmation(typedText.trim() !== "" && !isSaved, {
    title: "Leave without saving?",
    message: `The ${form.field.label.toLowerCase()} that you typed will be lost.`,
  });

  // The screen closes after the render that turns the confirmation off.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <Screen
      header={<StackHeader title={form.title} />}
      footer={
        <Button {...form.button} flexGrow={1} isLoading={isSubmitting} onPress={submitText} />
      }
    >
      {charge && <ChargeHero charge={charge} />}
      <TextField
        {...form.field}
        error={hasSubmitted ? text.error?.issues[0]?.message : undefined}
        value={typedText}
        onChangeText={setTypedText}
        maxLength={form.schema.maxLength ?? undefined}
        multiline
        autoFocus
      />
    </Screen>
  );
}
