import type { ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { TextField } from "@/components/ui/TextField";
import { Toggle } from "@/components/ui/Toggle";
import type { IssueFlow } from "@/hooks/issue/useIssueFlow";
import { useLatch } from "@/hooks/ui/useLatch";
import { chargeFormSchema } from "@/lib/issue/chargeForm";

import { CheckDecisions } from "./CheckDecisions";
import { ContinueButton } from "./ContinueButton";
import { LocationField } from "./LocationField";
import { StartObservationButton } from "./StartObservationButton";
import { StepLayout } from "./StepLayout";
import { ViolationField } from "./ViolationField";
import { ZoneField } from "./ZoneField";

export function ViolationStep({ flow }: { flow: IssueFlow }): ReactNode {
  const { draft, errors, zone, zoneCodes, isCheckBlocking } = flow;
  // The override field must not disappear when its text becomes long enough.
  const showsCheck = useLatch(isCheckBlocking);
  const isZoneWithoutCodes = zone !== undefined && zoneCodes.length === 0;
  const needsObservation = flow.observationRequirement?.status === "not_started";

  return (
    <StepLayout
      flow={flow}
      hasPlateBadge
      hasBlockingBanner={isCheckBlocking}
      footer={
        needsObservation ? (
          <StartObservationButton flow={flow} />
        ) : (
          <ContinueButton
            isDisabled={isCheckBlocking || isZoneWithoutCodes || flow.warnings.length > 0}
            onPress={flow.submitStep}
          />
        )
      }
    >
      <ZoneField flow={flow} />
      {showsCheck && <CheckDecisions flow={flow} />}
      {zone && zoneCodes.length > 0 && <ViolationField key={zone.id} flow={flow} />}
      {isZoneWithoutCodes && (
        <Banner
          tone="warning"
          icon="alert-triangle"
          title={`${zone.name} has no violation codes`}
          message="Choose another zone, or contact your administrator."
          isBlocking
        />
      )}
      <Card>
        <ListRow
          icon="alert-triangle"
          tone="warning"
          title="Warning only"
          subtitle="The ticket asks for no payment"
          trailing={
            <Toggle
              accessibilityLabel="Warning only"
              isOn={draft.isWarning || flow.violationCode?.amountMinor === 0}
              onChange={(isWarning) => flow.updateDraft({ isWarning })}
            />
          }
        />
      </Card>
      <LocationField flow={flow} />
      <TextField
        label="Notes (optional)"
        placeholder="Signs, markings, what the driver said"
        value={draft.notes}
        error={errors.notes?.message}
        onChangeText={(notes) => flow.updateDraft({ notes })}
        maxLength={chargeFormSchema.shape.notes.maxLength ?? undefined}
        multiline
      />
    </StepLayout>
  );
}
