import { Stepper } from "@mantine/core";
import { useIsMutating } from "@tanstack/react-query";
import { compact } from "es-toolkit";
import { type ReactNode, useEffect, useRef, useState } from "react";

import { IMPORT_NOUNS, type ImportEntity } from "@shared/schemas/console/importFields";
import type { ImportResult } from "@shared/schemas/console/imports";

import { FileStep } from "./FileStep";
import { MappingStep } from "./MappingStep";
import { PreviewStep } from "./PreviewStep";
import type { ImportDraft } from "../../lib/imports";
import { Dialog } from "../ui/Dialog";

interface ImportModalProps {
  entity: ImportEntity;
  onClose: () => void;
}

export function ImportModal({ entity, onClose }: ImportModalProps): ReactNode {
  const [draft, setDraft] = useState<ImportDraft | null>(null);
  const [preview, setPreview] = useState<ImportResult | null>(null);
  const completedStepCount = compact([draft, preview]).length;
  const isBusy = useIsMutating() > 0;
  const [, pluralNoun] = IMPORT_NOUNS[entity];

  // A step must not inherit the scroll position of the last one, which would hide its warnings.
  const stepperRef = useRef<HTMLDivElement>(null);
  useEffect(() => {
    stepperRef.current?.closest("[role=dialog]")?.scrollTo({ top: 0 });
  }, [completedStepCount]);

  return (
    <Dialog
      title={`Import ${pluralNoun}`}
      size={920}
      centered={false}
      closeOnClickOutside={false}
      closeOnEscape={!isBusy}
      closeButtonProps={{ "aria-label": "Close", size: "lg", disabled: isBusy }}
      onClose={onClose}
    >
      <Stepper
        ref={stepperRef}
        active={completedStepCount}
        size="sm"
        contentPadding="lg"
        styles={{ separator: { marginInline: 8 } }}
      >
        <Stepper.Step label="File">
          <FileStep entity={entity} onRead={setDraft} />
        </Stepper.Step>
        <Stepper.Step label="Columns">
          {draft && (
            <MappingStep
              draft={draft}
              onChange={setDraft}
              onChecked={setPreview}
              onBack={() => setDraft(null)}
            />
          )}
        </Stepper.Step>
        <Stepper.Step label="Check">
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
    </Dialog>
  );
}
