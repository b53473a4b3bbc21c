import { type ComponentProps, type ReactNode, useState } from "react";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Chip, ChipGroup } from "@/components/ui/Chip";
import { Column } from "@/components/ui/Layout";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { useAction } from "@/hooks/ui/useAction";
import { useMirroredText } from "@/hooks/ui/useMirroredText";
import { buildDecisionConfirmation } from "@/lib/cases/caseText";
import { REPLY_TEMPLATES, toggleReason } from "@shared/rules/disputeReply";
import {
  type DisputeDecision,
  type DisputeDetail,
  type DisputeStatement,
  findReplyError,
  MAX_APPEAL_CODE_LENGTH,
  MAX_REPLY_LENGTH,
} from "@shared/schemas/disputes";

import { DisputeStatements } from "./DisputeStatements";

export type Reply = Required<Pick<DisputeDecision, "reply" | "appealCode">>;

function SheetTextField(
  props: ComponentProps<typeof TextField> & Parameters<typeof useMirroredText>[0],
): ReactNode {
  return <TextField {...props} {...useMirroredText(props)} />;
}

interface ReplySheetProps {
  dispute: DisputeDetail;
  decision: DisputeDecision["decision"];
  /** The parent keeps it, so that closing the sheet loses nothing. */
  value: Reply;
  onChange: (value: Reply) => void;
  onSubmit: () => Promise<void>;
  onClose: () => void;
}

/** Edits `reply` and `appealCode`, and confirms the decision. */
export function ReplySheet({
  dispute,
  decision,
  value,
  onChange,
  onSubmit,
  onClose,
}: ReplySheetProps): ReactNode {
  const isCancellation = decision === "cancelled";
  const { title, message } = buildDecisionConfirmation("dispute", dispute, isCancellation);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const error = findReplyError({ decision, reply: value.reply.trim() });
  const [submitReply, isSubmitting] = useAction(async () => {
    setHasSubmitted(true);
    if (!error) await onSubmit();
  });

  return (
    <Sheet
      isFullHeight
      onClose={onClose}
      footer={
        <Button
          label="Send decision"
          icon="send"
          flexGrow={1}
          isLoading={isSubmitting}
          onPress={submitReply}
        />
      }
    >
      <Column gap="xxs">
        <Text variant="title">{title}</Text>
        <Text colour="foregroundMuted">{message}</Text>
      </Column>
      <ChipGroup>
        {Object.entries(REPLY_TEMPLATES[decision]).map(([label, reply]) => (
          <Chip
            key={label}
            label={label}
            isSelected={value.reply.includes(reply)}
            onPress={() => onChange({ ...value, reply: toggleReason(value.reply, reply) })}
          />
        ))}
      </ChipGroup>
      <SheetTextField
        label="Reply"
        hint="The motorist sees this, but not your note."
        error={hasSubmitted ? error : undefined}
        value={value.reply}
        onChangeText={(reply) => onChange({ ...value, reply })}
        maxLength={MAX_REPLY_LENGTH}
        multiline
      />
      {!isCancellation && (
        <SheetTextField
          label="Appeal code (optional)"
          value={value.appealCode}
          onChangeText={(appealCode) => onChange({ ...value, appealCode })}
          maxLength={MAX_APPEAL_CODE_LENGTH}
          autoCorrect={false}
        />
      )}
    </Sheet>
  );
}

interface UnreadStatementsSheetProps {
  dispute: DisputeDetail;
  statements: DisputeStatement[];
  onRead: () => void;
  onClose: () => void;
}

export function UnreadStatementsSheet({
  dispute,
  statements,
  onRead,
  onClose,
}: UnreadStatementsSheetProps): ReactNode {
  return (
    <Sheet onClose={onClose} footer={<Button label="I've read it" flexGrow={1} onPress={onRead} />}>
      <Banner
        tone="warning"
        icon="message-square"
        title="Read this before you decide"
        message="It arrived after you opened the dispute."
      />
      <DisputeStatements dispute={dispute} statements={statements} />
    </Sheet>
  );
}
