import { type ReactNode, useEffect } from "react";

import { Banner } from "@/components/ui/Banner";
import { Chip, ChipGroup } from "@/components/ui/Chip";
import { Section } from "@/components/ui/Section";
import { TextField } from "@/components/ui/TextField";
import { useProfile } from "@/context/SessionContext";
import type { IssueFlow } from "@/hooks/issue/useIssueFlow";
import { hasVehicleDetails } from "@/lib/issue/chargeDraft";
import { chargeFormSchema } from "@/lib/issue/chargeForm";
import { BODY_TYPE_LABELS, formatVehicle } from "@shared/format/charge";
import { BODY_TYPES } from "@shared/schemas/charges";

import { ColourField } from "./ColourField";
import { ContinueButton } from "./ContinueButton";
import { MakeField } from "./MakeField";
import { PlatePhoto } from "./PlatePhoto";
import { StepLayout } from "./StepLayout";

export function VehicleStep({ flow }: { flow: IssueFlow }): ReactNode {
  const { draft, errors, updateDraft } = flow;
  // The same plate from another region is another vehicle.
  const lastCharge = flow.check?.records.charges.find(({ region }) => region === draft.region);
  const { hasRegistrationFields } = useProfile().operator.noticeFormat;
  const [photo] = draft.photos;
  const isEmpty = !hasVehicleDetails(draft);

  // The live check can deliver the last charge after this step has opened.
  useEffect(() => {
    if (!lastCharge || !isEmpty) return;
    const { make, model, colour, bodyType } = lastCharge;
    updateDraft({
      make,
      model: model ?? "",
      colour: colour === "unknown" ? null : colour,
      bodyType,
    });
  }, [lastCharge, isEmpty, updateDraft]);

  function changeMake(make: string): void {
    const hasModelOfOtherMake = draft.model === lastCharge?.model && make !== lastCharge.make;
    updateDraft(hasModelOfOtherMake ? { make, model: "" } : { make });
  }

  return (
    <StepLayout flow={flow} hasPlateBadge footer={<ContinueButton onPress={flow.submitStep} />}>
      {photo && <PlatePhoto photoId={photo.id} plate={draft.plate} isCompact />}
      {lastCharge && !draft.replacesChargeId && (
        <Banner
          tone="primary"
          icon="rotate-ccw"
          title={formatVehicle(lastCharge)}
          message="From the last charge. Check that it matches."
        />
      )}
      <MakeField value={draft.make} error={errors.make?.message} onChange={changeMake} />
      <ColourField
        value={draft.colour}
        error={errors.colour?.message}
        onChange={(colour) => updateDraft({ colour })}
      />
      <Section title="Body type">
        <ChipGroup>
          {BODY_TYPES.map((bodyType) => (
            <Chip
              key={bodyType}
              label={BODY_TYPE_LABELS[bodyType]}
              isSelected={bodyType === draft.bodyType}
              onPress={() => updateDraft({ bodyType })}
            />
          ))}
        </ChipGroup>
      </Section>
      <TextField
        label="Model (optional)"
        value={draft.model}
        error={errors.model?.message}
        onChangeText={(model) => updateDraft({ model })}
        maxLength={chargeFormSchema.shape.model.maxLength ?? undefined}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
      {hasRegistrationFields && (
        <>
          <TextField
            label="Registration expiry (if visible)"
            placeholder="MM/YY"
            value={draft.registrationExpiry}
            error={errors.registrationExpiry?.message}
            // The number pad has no slash.
            onChangeText={(text) =>
              updateDraft({ registrationExpiry: text.replace(/^(\d\d)(\d)/, "$1/$2") })
            }
            maxLength={5}
            inputMode="numeric"
          />
          <TextField
            label="Last 4 of the VIN (if visible)"
            value={draft.vinSuffix}
            error={errors.vinSuffix?.message}
            onChangeText={(vinSuffix) => updateDraft({ vinSuffix })}
            maxLength={4}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </>
      )}
    </StepLayout>
  );
}
