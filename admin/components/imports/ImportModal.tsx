import { Stepper } from "@mantine/core";
import { useIsMutating } from "@tanstack/react-query";
import { compact } from "es-toolkit";
import { type ReactNode, useEffect, useRef, useState } from "react";

import { IMPORT_NOUNS, type ImportEntity } from "@shared/schemas/console/importFields";

import { FileStep } from "./FileStep";
import { ImportDialog } from "./ImportDialog";
import { MappingStep } from "./MappingStep";
import { PreviewStep } from "./PreviewStep";
import { useDiscardConfirmation } from "../../hooks/useDiscardConfirmation";
import { countAffectedRecords } from "../../lib/importOutcomes";
import { type ImportDraft, type ImportPreview, inheritMapping } from "../../lib/imports";
import { DiscardModal } from "../form/DiscardModal";

interface ImportModalProps {
  entity: ImportEntity;
  onClose: () => void;
}

export function ImportModal({ entity, onClose }: ImportModalProps): ReactNode {
  const [draft, setDraft] = useState<ImportDraft | null>(null);
  const [previousDraft, setPreviousDraft] = useState<ImportDraft | null>(null);
  const [preview, setPreview] = useState<ImportPreview | null>(null);
  const completedStepCount = compact([draft, preview]).length;
  const isBusy = useIsMutating() > 0;
  const [, pluralNoun] = IMPORT_NOUNS[entity];
  const hasUnsavedRows = preview ? countAffectedRecords(preview.result) > 0 : draft !== null;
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
    <ImportDialog
      title={`Import ${pluralNoun}`}
      isBusy={isBusy || isConfirming}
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
          {preview && (
            <PreviewStep
              preview={preview}
              onChange={setPreview}
              onImported={onClose}
              onBack={() => setPreview(null)}
            />
          )}
        </Stepper.Step>
      </Stepper>
      {isConfirming && <DiscardModal onDiscard={confirmDiscard} onCancel={cancelDiscard} />}
    </ImportDialog>
  );
}
