import type { ReactNode } from "react";

import { AdvisoryList } from "@/components/checks/AdvisoryList";
import { AuthorisationRows } from "@/components/checks/AuthorisationRows";
import { VerdictBanner } from "@/components/checks/VerdictBanner";
import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Layout";
import { Section } from "@/components/ui/Section";
import { TextField } from "@/components/ui/TextField";
import type { IssueFlow } from "@/hooks/issue/useIssueFlow";
import { getViolationChanges } from "@/lib/issue/chargeDraft";
import { listPendingAdvisories } from "@/lib/issue/issueRequirements";
import { MIN_OVERRIDE_REASON_LENGTH, overrideReasonSchema } from "@shared/schemas/charges";

import { ViolationOption } from "./ViolationOption";

interface CheckDecisionsProps {
  flow: IssueFlow;
  /** By default, the verdict and its records show only for an authorised vehicle. */
  showsEveryVerdict?: boolean;
}

/**
 * The result of the vehicle check, with the acknowledgement and the override that it needs.
 * Whatever blocks the step comes first, so that a small screen shows it without scrolling.
 */
export function CheckDecisions({
  flow,
  showsEveryVerdict = false,
}: CheckDecisionsProps): ReactNode {
  const { check, draft, updateDraft, violationCode } = flow;
  // The violation step lists every code itself.
  const unexcusedCodes =
    draft.step === "plate" ? flow.zoneCodes.filter((code) => code.appliesWhenAuthorised) : [];
  if (!check) return null;

  const isAuthorised = check.verdict === "authorised";
  const showsVerdict = showsEveryVerdict || isAuthorised;
  const pendingAdvisories = listPendingAdvisories(draft, check);
  const acknowledgeAdvisories = (): void =>
    updateDraft({
      acknowledgedAdvisories: [...draft.acknowledgedAdvisories, ...pendingAdvisories],
    });

  return (
    <>
      {isAuthorised && <VerdictBanner check={check} />}
      <AdvisoryList advisories={check.advisories} />
      {pendingAdvisories.length > 0 && (
        <Button label="Acknowledge" icon="check" size="small" onPress={acknowledgeAdvisories} />
      )}
      {pendingAdvisories.length === 0 && check.advisories.length > 0 && (
        <Row>
          <Badge label="Acknowledged" tone="success" icon="check" />
        </Row>
      )}
      {showsVerdict && !isAuthorised && <VerdictBanner check={check} />}
      {showsVerdict && (
        <Card>
          <AuthorisationRows check={check} />
        </Card>
      )}
      {isAuthorised && unexcusedCodes.length > 0 && (
        <Section title="Not excused by a permit or payment">
          {unexcusedCodes.map((code) => (
            <ViolationOption
              key={code.id}
              violationCode={code}
              isSelected={code === violationCode}
              onSelect={() =>
                updateDraft({
                  ...getViolationChanges(draft, code),
                  detailsPlate: draft.detailsPlate || draft.plate,
                })
              }
            />
          ))}
        </Section>
      )}
      {isAuthorised && (
        <TextField
          label="Override reason"
          placeholder="Why does this vehicle need a charge?"
          hint={`At least ${MIN_OVERRIDE_REASON_LENGTH} characters, in words.${violationCode?.appliesWhenAuthorised ? "" : " A supervisor will review it."}`}
          value={draft.overrideReason}
          onChangeText={(overrideReason) => updateDraft({ overrideReason })}
          maxLength={overrideReasonSchema.maxLength ?? undefined}
          multiline
        />
      )}
    </>
  );
}
