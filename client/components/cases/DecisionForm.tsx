import { type ReactNode, useRef, useState } from "react";
import { StyleSheet, type TextInput } from "react-native";

import { Button } from "@/components/ui/Button";
import { Column, Row } from "@/components/ui/Layout";
import { TextField } from "@/components/ui/TextField";
import { SPACE } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";
import { useSession } from "@/context/SessionContext";
import { useDecideCase } from "@/hooks/cases/useDecideCase";
import { useIsOnline } from "@/hooks/sync/useIsOnline";
import { useAction } from "@/hooks/ui/useAction";
import { useDiscardConfirmation } from "@/hooks/ui/useDiscardConfirmation";
import type { CaseDetail, CaseKind } from "@/lib/cases/caseRequests";
import {
  buildDecisionConfirmation,
  formatConflict,
  getCancellationLabel,
  KEEP_CHARGE_LABELS,
} from "@/lib/cases/caseText";
import { playSuccessHaptic, playWarningHaptic } from "@/services/haptics";
import { isReviewable } from "@shared/rules/chargeState";
import { decisionRequestSchema } from "@shared/schemas/decisions";

const DISCARD_QUESTION = {
  title: "Discard your note?",
  message: "You haven't made a decision, and the note will be lost.",
};

export function DecisionForm({ kind, detail }: { kind: CaseKind; detail: CaseDetail }): ReactNode {
  const { services, toasts } = useSession();
  const borderColor = usePalette().outlineStrong;
  const isOnline = useIsOnline();
  const decideCase = useDecideCase(kind, detail.id);
  const inputRef = useRef<TextInput>(null);
  const [noteText, setNoteText] = useState("");
  const [lastAttempt, setLastAttempt] = useState<{ isCancellation: boolean }>();
  const note = decisionRequestSchema.shape.note.safeParse(noteText);
  useDiscardConfirmation(noteText.trim() !== "", DISCARD_QUESTION);

  const [submitDecision, isSubmitting] = useAction(async (isCancellation: boolean) => {
    setLastAttempt({ isCancellation });
    if (!note.success) {
      playWarningHaptic();
      inputRef.current?.focus();
      return;
    }
    const confirmation = buildDecisionConfirmation(kind, detail, isCancellation);
    if (!(await services.dialogs.askConfirmation(confirmation))) return;

    const result = await decideCase({ isCancellation, note: note.data });
    if (result.isAccepted) {
      playSuccessHaptic();
      toasts.showToast({ tone: "success", message: "Decision saved" });
    } else {
      const message = formatConflict(result.detail);
      toasts.showToast({ tone: "warning", message, detail: "Your decision wasn't saved" });
    }
  });

  function renderButton(label: string, isCancellation: boolean): ReactNode {
    return (
      <Button
        label={label}
        variant={isCancellation ? "danger" : "primary"}
        size="small"
        flexGrow={1}
        isLoading={isSubmitting && lastAttempt?.isCancellation === isCancellation}
        onPress={() => submitDecision(isCancellation)}
      />
    );
  }

  return (
    <Column isFlexible gap="sm" style={[styles.form, { borderColor }]}>
      <TextField
        ref={inputRef}
        label="Decision note"
        isLabelHidden
        placeholder="Decision note (required)"
        hint={isOnline ? undefined : "You're offline. A decision needs a connection."}
        error={lastAttempt && note.error?.issues[0]?.message}
        value={noteText}
        onChangeText={setNoteText}
        multiline
        style={styles.note}
      />
      <Row canWrap>
        {renderButton(getCancellationLabel(kind, detail), true)}
        {isReviewable(detail.charge) && renderButton(KEEP_CHARGE_LABELS[kind], false)}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  // Without a rule across the screen, the note looks like the last card of the evidence.
  form: {
    // In a wrapping row, Yoga positions only a stretched child by its top margin.
    alignSelf: "stretch",
    marginHorizontal: -SPACE.lg,
    marginTop: -SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.sm,
    borderTopWidth: 1,
  },
  note: { minHeight: 50, maxHeight: 112 },
});
