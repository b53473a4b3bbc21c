import { Alert, Checkbox, Group, Stack, Text } from "@mantine/core";
import type { ReactNode } from "react";
import { AlertCircle, HelpCircle, Info } from "react-feather";

import { formatCount } from "@shared/format/text";

import { ReportButton } from "./ReportButton";
import { countAffectedRecords } from "../../lib/importOutcomes";
import type { ImportPreview } from "../../lib/imports";

function MessageList({ messages }: { messages: string[] }): ReactNode {
  return (
    <Stack gap={6}>
      {messages.map((message) => (
        <Text key={message} size="sm">
          {message}
        </Text>
      ))}
    </Stack>
  );
}

export function WarningsAlert({ messages }: { messages: string[] }): ReactNode {
  if (messages.length === 0) return null;
  return (
    <Alert color="muted" icon={<Info aria-hidden />} title="Before you continue">
      <MessageList messages={messages} />
    </Alert>
  );
}

interface DecisionProps {
  preview: ImportPreview;
  isAccepted: boolean;
  onChange: (isAccepted: boolean) => void;
}

export function QuestionsAlert({ preview, isAccepted, onChange }: DecisionProps): ReactNode {
  const { questions } = preview.result;
  if (questions.length === 0) return null;
  return (
    <Alert color="warning" icon={<HelpCircle aria-hidden />} title="Some values look unusual">
      <MessageList messages={questions} />
      <Checkbox
        mt="sm"
        size="md"
        label="I have checked, and they are right"
        checked={isAccepted}
        onChange={(event) => onChange(event.target.checked)}
      />
    </Alert>
  );
}

export function InvalidRowsAlert({
  preview: { draft, result },
  isAccepted,
  onChange,
}: DecisionProps): ReactNode {
  const { invalidCount } = result;
  if (invalidCount === 0) return null;
  const countText = formatCount(invalidCount, draft.entity === "zones" ? "feature" : "row");
  const canSkip = countAffectedRecords(result) > 0;

  return (
    <Alert
      color="danger"
      icon={<AlertCircle aria-hidden />}
      title={`${countText} cannot be imported`}
    >
      <Text size="sm">
        The reasons are under Skipped. Correct the file and choose it again
        {canSkip && ", or import the rest now"}.
      </Text>
      <Group mt="xs" justify="space-between">
        {canSkip && (
          <Checkbox
            size="md"
            label={`Skip ${countText}`}
            checked={isAccepted}
            onChange={(event) => onChange(event.target.checked)}
          />
        )}
        <ReportButton draft={draft} reportName="errors">
          Download {countText}
        </ReportButton>
      </Group>
    </Alert>
  );
}
