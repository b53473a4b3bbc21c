import { Alert, Button, Chip, Group, Text } from "@mantine/core";
import type { ReactNode } from "react";
import { useFormContext, useWatch } from "react-hook-form";

import { formatCount, joinDetails } from "@shared/format/text";
import {
  listUnreadStatements,
  removeReasons,
  REPLY_TEMPLATES,
  toggleReason,
} from "@shared/rules/disputeReply";
import {
  type DisputeDecision,
  type DisputeStatement,
  reasonedDecisionSchema,
} from "@shared/schemas/disputes";

import type { ChargeFormProps } from "./chargeForms";
import { callEndpoint } from "../../lib/api";
import { chargeEndpoints } from "../../lib/charges";
import { FormDrawer } from "../form/FormDrawer";
import { SelectField, TextAreaField, TextField } from "../form/inputFields";
const DECISION_OPTIONS = [
  { value: "upheld", label: "Reject the dispute: the charge stays payable" },
  { value: "cancelled", label: "Accept the dispute: cancel the charge" },
];

function DecisionFields({ statements }: { statements: DisputeStatement[] }): ReactNode {
  const { setValue } = useFormContext<DisputeDecision>();
  const { decision, reply = "", lastStatementId } = useWatch<DisputeDecision>();
  const unreadStatements = listUnreadStatements(statements, lastStatementId);

  return (
    <>
      {unreadStatements.length > 0 && (
        <Alert color="warning" title="The motorist has added a statement">
          {unreadStatements.map(({ id, statement, photoIds }) => (
            <Text key={id} mb="sm">
              {joinDetails(
                statement,
                photoIds.length > 0 && `${formatCount(photoIds.length, "photo")} in the history`,
              )}
            </Text>
          ))}
          <Button
            variant="default"
            onClick={() => setValue("lastStatementId", statements.at(-1)?.id)}
          >
            I&apos;ve read it
          </Button>
        </Alert>
      )}
      <SelectField
        name="decision"
        label="Decision"
        data={DECISION_OPTIONS}
        searchable={false}
        onOptionSubmit={(value) => value !== decision && setValue("reply", removeReasons(reply))}
      />
      {decision && (
        <Group gap="xs">
          {Object.entries(REPLY_TEMPLATES[decision]).map(([label, reason]) => (
            <Chip
              key={label}
              size="md"
              checked={reply.includes(reason)}
              onChange={() =>
                setValue("reply", toggleReason(reply, reason), { shouldValidate: true })
              }
            >
              {label}
            </Chip>
          ))}
        </Group>
      )}
      <TextAreaField name="reply" label="Reply" description="The motorist sees this." />
      {decision === "upheld" && <TextField name="appealCode" label="Appeal code (optional)" />}
      <TextAreaField
        name="note"
        label="Internal note"
        description="The motorist doesn't see this."
      />
    </>
  );
}

export function DisputeForm({
  evidence: {
    charge: { dispute },
    statements,
  },
  id,
  ...drawerProps
}: ChargeFormProps): ReactNode {
  if (!dispute) return null;

  return (
    <FormDrawer
      {...drawerProps}
      title="Decide dispute"
      submitLabel="Send decision"
      schema={reasonedDecisionSchema}
      defaultValues={{
        id,
        decision: undefined,
        note: "",
        reply: "",
        appealCode: "",
        lastStatementId: statements.at(-1)?.id,
      }}
      saveValues={(body) => callEndpoint(chargeEndpoints.decideDispute, { params: dispute, body })}
    >
      <DecisionFields statements={statements} />
    </FormDrawer>
  );
}
