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
  getCancellationLabel,
  KEEP_CHARGE_LABELS,
} from "@/lib/cases/caseText";
import { playWarningHaptic } from "@/services/haptics";
import { isReviewable } from "@shared/rules/chargeState";
import { listUnreadStatements } from "@shared/rules/disputeReply";
import { decisionRequestSchema } from "@shared/schemas/decisions";
import type { DisputeDetail } from "@shared/schemas/disputes";
import type { ReviewDetail } from "@shared/schemas/reviews";

import { type Reply, ReplySheet, UnreadStatementsSheet } from "./ReplySheet";

const DISCARD_QUESTION = {
  title: "Discard your note?",
  message: "You haven't made a decision, and the note will be lost.",
};

const EMPTY_REPLY: Reply = { reply: "", appealCode: "" };

interface Choice {
  isCancellation: boolean;
  note: string;
}

interface NoteFormProps {
  kind: CaseKind;
  detail: CaseDetail;
  onChoose: (choice: Choice) => Promise<void> | void;
}

function NoteForm({ kind, detail, onChoose }: NoteFormProps): ReactNode {
  const borderColor = usePalette().outlineStrong;
  const isOnline = useIsOnline();
  const inputRef = useRef<TextInput>(null);
  const [noteText, setNoteText] = useState("");
  const [lastAttempt, setLastAttempt] = useState<{ isCancellation: boolean }>();
  const note = decisionRequestSchema.shape.note.safeParse(noteText);

  useDiscardConfirmation(noteText.trim() !== "", DISCARD_QUESTION);

  const [submitChoice, isSubmitting] = useAction(async (isCancellation: boolean) => {
    setLastAttempt({ isCancellation });
    if (note.success) return onChoose({ isCancellation, note: note.data });
    playWarningHaptic();
    inputRef.current?.focus();
  });

  function renderButton(label: string, isCancellation: boolean): ReactNode {
    return (
      <Button
        label={label}
        variant={isCancellation ? "danger" : "primary"}
        size="small"
        flexGrow={1}
        isLoading={isSubmitting && lastAttempt?.isCancellation === isCancellation}
        onPress={() => submitChoice(isCancellation)}
      />
    );
  }

  return (
    <Column isFlexible gap="sm" style={[styles.form, { borderColor }]}>
      <TextField
        ref={inputRef}
        label="Decision note"
        isLabelHidden
        placeholder="Internal note (required)"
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

function ReviewDecisionForm({ review }: { review: ReviewDetail }): ReactNode {
  const { dialogs } = useSession().services;
  const decideCase = useDecideCase("review", review.id);

  async function confirmChoice(choice: Choice): Promise<void> {
    const confirmation = buildDecisionConfirmation("review", review, choice.isCancellation);
    if (await dialogs.askConfirmation(confirmation)) await decideCase(choice);
  }

  return <NoteForm kind="review" detail={review} onChoose={confirmChoice} />;
}

function DisputeDecisionForm({ dispute }: { dispute: DisputeDetail }): ReactNode {
  const decideCase = useDecideCase("dispute", dispute.id);
  const [choice, setChoice] = useState<Choice>();
  const [replies, setReplies] = useState({ upheld: EMPTY_REPLY, cancelled: EMPTY_REPLY });
  const newestStatementId = dispute.statements.at(-1)?.id;
  const [lastStatementId, setLastStatementId] = useState(newestStatementId);
  const unreadStatements = listUnreadStatements(dispute.statements, lastStatementId);
  const decision = choice?.isCancellation ? "cancelled" : "upheld";
  const closeSheet = (): void => setChoice(undefined);

  function markStatementsRead(): void {
    setLastStatementId(newestStatementId);
    closeSheet();
  }

  return (
    <>
      <NoteForm kind="dispute" detail={dispute} onChoose={setChoice} />
      {choice && unreadStatements.length > 0 && (
        <UnreadStatementsSheet
          dispute={dispute}
          statements={unreadStatements}
          onRead={markStatementsRead}
          onClose={closeSheet}
        />
      )}
      {choice && unreadStatements.length === 0 && (
        <ReplySheet
          dispute={dispute}
          decision={decision}
          value={replies[decision]}
          onChange={(reply) => setReplies({ ...replies, [decision]: reply })}
          onSubmit={() => decideCase({ ...choice, ...replies[decision], lastStatementId })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

export function DecisionForm({ detail }: { detail: CaseDetail }): ReactNode {
  return "reason" in detail ? (
    <ReviewDecisionForm review={detail} />
  ) : (
    <DisputeDecisionForm dispute={detail} />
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
