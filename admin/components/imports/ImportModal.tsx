import { Stepper } from "@mantine/core";
import { useMediaQuery } from "@mantine/hooks";
import { useIsMutating } from "@tanstack/react-query";
import { compact } from "es-toolkit";
import { type ReactNode, useEffect, useRef, useState } from "react";

import { IMPORT_NOUNS, type ImportEntity } from "@shared/schemas/console/importFields";
import type { ImportResult } from "@shared/schemas/console/imports";

import { FileStep } from "./FileStep";
import { MappingStep } from "./MappingStep";
import { PreviewStep } from "./PreviewStep";
import { useDiscardConfirmation } from "../../hooks/useDiscardConfirmation";
import { type ImportDraft, inheritMapping } from "../../lib/imports";
import { CLOSE_BUTTON_PROPS, PHONE_MEDIA_QUERY } from "../../theme/theme";
import { DiscardModal } from "../form/DiscardModal";
import { Dialog } from "../ui/Dialog";

interface ImportModalProps {
  entity: ImportEntity;
  onClose: () => void;
}

export function ImportModal({ entity, onClose }: ImportModalProps): ReactNode {
  const [draft, setDraft] = useState<ImportDraft | null>(null);
  const [previousDraft, setPreviousDraft] = useState<ImportDraft | null>(null);
  const [preview, setPreview] = useState<ImportResult | null>(null);
  const completedStepCount = compact([draft, preview]).length;
  const isBusy = useIsMutating() > 0;
  const isPhone = useMediaQuery(PHONE_MEDIA_QUERY, false, { getInitialValueInEffect: false });
  const [, pluralNoun] = IMPORT_NOUNS[entity];
  const hasUnsavedRows = draft !== null && preview?.importedCount !== 0;
  const { isConfirming, requestClose, confirmDiscard, cancelDiscard } = useDiscardConfirmation(
    hasUnsavedRows,
    onClose,
  );

  // A step must not inherit the scroll position of the last one, which would hide its warnings.
  const stepperRef = useRef<HTMLDivElement>(null);
  useEffect(() => {
    stepperRef.current?.closest("[role=dialog]")?.scrollTo({ top: 0 });
  }, [completedStepCount]);

  function returnToFileStep(): void {
    setPreviousDraft(draft);
    setDraft(null);
  }

  return (
    <Dialog
      title={`Import ${pluralNoun}`}
      size={920}
      centered={false}
      {...(isPhone && { fullScreen: true, radius: 0 })}
      closeOnClickOutside={false}
      closeOnEscape={!isBusy && !isConfirming}
      closeButtonProps={{ ...CLOSE_BUTTON_PROPS, disabled: isBusy }}
      onClose={requestClose}
    >
      <Stepper
        ref={stepperRef}
        active={completedStepCount}
        size="sm"
        iconSize={28}
        wrap={false}
        contentPadding="lg"
        styles={{ separator: { marginInline: 6 }, stepBody: { marginInlineStart: 6 } }}
      >
        <Stepper.Step label="File">
          <FileStep
            entity={entity}
            onRead={(newDraft) => setDraft(inheritMapping(newDraft, previousDraft))}
          />
        </Stepper.Step>
        <Stepper.Step label="Columns">
          {draft && (
            <MappingStep
              draft={draft}
              onChange={setDraft}
              onChecked={setPreview}
              onBack={returnToFileStep}
            />
          )}
        </Stepper.Step>
        <Stepper.Step label="Preview">
          {draft && preview && (
            <PreviewStep
              draft={draft}
              preview={preview}
              onImported={onClose}
              onBack={() => setPreview(null)}
            />
          )}
        </Stepper.Step>
      </Stepper>
      {isConfirming && <DiscardModal onDiscard={confirmDiscard} onCancel={cancelDiscard} />}
    </Dialog>
  );
}
