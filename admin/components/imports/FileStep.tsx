import { Anchor, Box, Stack, Text } from "@mantine/core";
import { useMutation } from "@tanstack/react-query";
import { type DragEvent, type ReactNode, useState } from "react";
import { UploadCloud } from "react-feather";

import { formatCount } from "@shared/format/text";
import { IMPORT_FIELDS, type ImportEntity } from "@shared/schemas/console/importFields";
import { MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROW_COUNT } from "@shared/schemas/console/imports";

import { FILE_FORMATS } from "./fileFormats";
import { ImportErrors } from "./ImportErrors";
import { downloadFile } from "../../lib/download";
import { createImportDraft, type ImportDraft } from "../../lib/imports";
import { ChooseFileButton } from "../ui/ChooseFileButton";
import { EmptyState } from "../ui/EmptyState";

interface FileStepProps {
  entity: ImportEntity;
  onRead: (draft: ImportDraft) => void;
}

function downloadTemplate(entity: ImportEntity): void {
  const header = IMPORT_FIELDS[entity].map(({ label }) => label).join();
  downloadFile(`${entity}-template.csv`, new Blob([header, "\r\n"], { type: "text/csv" }));
}

export function FileStep({ entity, onRead }: FileStepProps): ReactNode {
  const format = FILE_FORMATS[entity];
  const [isDraggedOver, setIsDraggedOver] = useState(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (file: File) => createImportDraft(entity, file),
    onSuccess: (draft) => onRead(draft),
  });

  function allowDrop(event: DragEvent): void {
    event.preventDefault();
    setIsDraggedOver(true);
  }

  function readDroppedFile(event: DragEvent): void {
    event.preventDefault();
    setIsDraggedOver(false);
    const file = event.dataTransfer.files.item(0);
    if (file) mutate(file);
  }

  return (
    <Stack>
      <ImportErrors error={error} />
      <Box
        bd="1px dashed var(--field-outline)"
        bdrs="lg"
        bg={isDraggedOver ? "var(--mantine-color-primary-light)" : undefined}
        onDragOver={allowDrop}
        onDragLeave={() => setIsDraggedOver(false)}
        onDrop={readDroppedFile}
      >
        <EmptyState
          icon={UploadCloud}
          title={`Choose or drop ${format.description}`}
          message={format.contents}
          action={
            <ChooseFileButton extensions={format.extensions} loading={isPending} onChoose={mutate}>
              Choose file
            </ChooseFileButton>
          }
        />
      </Box>
      <Text size="sm" c="dimmed" ta="center">
        Up to {MAX_IMPORT_MEGABYTES} MB and {formatCount(MAX_IMPORT_ROW_COUNT, "row")}. You will see
        a preview before anything is saved.{" "}
        {entity !== "zones" && (
          <Anchor
            component="button"
            inherit
            underline="always"
            onClick={() => downloadTemplate(entity)}
          >
            Download a template
          </Anchor>
        )}
      </Text>
    </Stack>
  );
}
