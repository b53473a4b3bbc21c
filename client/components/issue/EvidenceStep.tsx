import type { ReactNode } from "react";

import { CameraDeniedState } from "@/components/camera/CameraDeniedState";
import { VerdictCard } from "@/components/checks/VerdictCard";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import type { IssueFlow } from "@/hooks/issue/useIssueFlow";
import { useIssueSubmission } from "@/hooks/issue/useIssueSubmission";
import { usePermissionStatus } from "@/hooks/permissions/usePermissionStatus";
import { useLatch } from "@/hooks/ui/useLatch";
import type { CapturedPhoto } from "@shared/schemas/chargePhotos";

import { ChargeSummary } from "./ChargeSummary";
import { CheckDecisions } from "./CheckDecisions";
import { CorrectionBanner } from "./CorrectionBanner";
import { LocationBanner } from "./LocationBanner";
import { ObservationPanel } from "./ObservationPanel";
import { PhotoAgeBanner } from "./PhotoAgeBanner";
import { PhotoField } from "./PhotoField";
import { StartObservationButton } from "./StartObservationButton";
import { StepLayout } from "./StepLayout";

export function EvidenceStep({ flow }: { flow: IssueFlow }): ReactNode {
  const { canIssue, issueCharge, isIssuing } = useIssueSubmission(flow);
  const isCameraDenied = usePermissionStatus("camera") === "denied";
  // A decision that is made on this step stays visible, so that it can be changed.
  const showsCheck = useLatch(flow.isCheckBlocking);
  const showsObservation = useLatch(flow.observationRequirement?.status !== "met");
  const { draft, errors, check, fix } = flow;
  const hasVerdictAbove = showsCheck && check?.verdict === "authorised";

  function changePhotos(photos: CapturedPhoto[]): void {
    const firstPhotoFix = draft.photos.length === 0 ? flow.zoneDetection.freshFix : null;
    flow.updateDraft({ photos, vehicleFix: firstPhotoFix ?? draft.vehicleFix });
  }

  if (isCameraDenied) {
    return (
      <StepLayout flow={flow}>
        <CameraDeniedState />
      </StepLayout>
    );
  }

  return (
    <StepLayout
      flow={flow}
      hasBlockingBanner={!canIssue}
      isLocked={isIssuing}
      footer={
        flow.observationRequirement?.status === "not_started" ? (
          <StartObservationButton flow={flow} />
        ) : (
          <Button
            label="Issue"
            flexGrow={1}
            isDisabled={!canIssue}
            isLoading={isIssuing}
            onPress={issueCharge}
          />
        )
      }
    >
      <LocationBanner />
      {!fix && (
        <Banner
          tone="warning"
          icon="crosshair"
          title="Waiting for your position"
          message="A charge records where it was issued. Move into the open for a moment."
          isBlocking
        />
      )}
      {showsCheck && <CheckDecisions flow={flow} />}
      {showsObservation && <ObservationPanel flow={flow} />}
      {draft.replacesChargeId ? (
        <CorrectionBanner flow={flow} />
      ) : (
        <PhotoAgeBanner photos={draft.photos} />
      )}
      <PhotoField photos={draft.photos} error={errors.photos?.message} onChange={changePhotos} />
      <ChargeSummary flow={flow} />
      {check && !hasVerdictAbove && <VerdictCard check={check} />}
    </StepLayout>
  );
}
