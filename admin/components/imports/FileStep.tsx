import { Box, Button, FileButton, Stack, Text } from "@mantine/core";
import { useMutation } from "@tanstack/react-query";
import { type DragEvent, type ReactNode, useRef } from "react";
import { UploadCloud } from "react-feather";

import { formatCount } from "@shared/format/text";
import type { ImportEntity } from "@shared/schemas/console/importFields";
import { MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROW_COUNT } from "@shared/schemas/console/imports";

import { FILE_FORMATS } from "./fileFormats";
import { ImportErrors } from "./ImportErrors";
import { createImportDraft, type ImportDraft } from "../../lib/imports";
import { EmptyState } from "../ui/EmptyState";

interface FileStepProps {
  entity: ImportEntity;
  onRead: (draft: ImportDraft) => void;
}

export function FileStep({ entity, onRead }: FileStepProps): ReactNode {
  const format = FILE_FORMATS[entity];
  const resetInputRef = useRef<() => void>(null);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (file: File) => createImportDraft(entity, file),
    onSuccess: (draft) => onRead(draft),
  });

  function readFile(file: File | null): void {
    if (file) mutate(file);
    // Otherwise, choosing the same file after correcting it fires no event.
    resetInputRef.current?.();
  }

  function readDroppedFile(event: DragEvent): void {
    event.preventDefault();
    readFile(event.dataTransfer.files.item(0));
  }

  return (
    <Stack>
      <ImportErrors error={error} />
      <Box
        bd="2px dashed var(--outline)"
        bdrs="lg"
        onDragOver={(event) => event.preventDefault()}
        onDrop={readDroppedFile}
      >
        <EmptyState
          icon={UploadCloud}
          title={`Drop a ${format.name} file here`}
          message={format.contents}
          action={
            <FileButton accept={format.extensions} resetRef={resetInputRef} onChange={readFile}>
              {(props) => (
                <Button {...props} loading={isPending}>
                  Choose file
                </Button>
              )}
            </FileButton>
          }
        />
      </Box>
      <Text size="sm" c="dimmed" ta="center">
        Up to {MAX_IMPORT_MEGABYTES} MB and {formatCount(MAX_IMPORT_ROW_COUNT, "row")}. You will see
        a preview before anything is saved.
      </Text>
    </Stack>
  );
}
