import { Button, Stack, Text } from "@mantine/core";
import { useMutation, useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";

import {
  type ImportSummary,
  previewUndoEndpoint,
  undoImportEndpoint,
} from "@shared/schemas/console/imports";

import { ImportDialog } from "./ImportDialog";
import { OutcomeTabs } from "./OutcomeTabs";
import { WarningsAlert } from "./PreviewAlerts";
import { callEndpoint } from "../../lib/api";
import { countAffectedRecords, describeCounts, getUndoLabels } from "../../lib/importOutcomes";
import { showSuccess } from "../../lib/notifications";
import { ButtonRow } from "../ui/ButtonRow";
import { DialogFooter } from "../ui/DialogFooter";
import { ErrorAlert } from "../ui/ErrorAlert";
import { QueryContent } from "../ui/QueryContent";

interface UndoModalProps {
  summary: ImportSummary;
  onClose: () => void;
}

export function UndoModal({
  summary: { id, entity, fileName },
  onClose,
}: UndoModalProps): ReactNode {
  const labels = getUndoLabels(entity);
  const { mutate, isIdle, isPending, error } = useMutation({
    mutationFn: () => callEndpoint(undoImportEndpoint, { params: { id } }),
    onSuccess: (changes) => {
      showSuccess(`Import undone: ${describeCounts(changes, labels)}`);
      onClose();
    },
  });
  const previewQuery = useQuery({
    queryKey: [previewUndoEndpoint.path, id],
    queryFn: () => callEndpoint(previewUndoEndpoint, { params: { id } }),
    // An import that has been undone has no preview, and an old preview must not be shown again.
    enabled: isIdle,
    gcTime: 0,
  });

  return (
    <ImportDialog title={`Undo ${fileName ?? "this import"}?`} isBusy={isPending} onClose={onClose}>
      <Stack>
        <QueryContent query={previewQuery}>
          {(changes) => (
            <>
              <Text c="dimmed">
                {countAffectedRecords(changes) > 0
                  ? "Its records go back to how they were before it. Any that someone has edited since are kept as they are."
                  : "No record will change. The import will only be marked as undone."}
              </Text>
              <WarningsAlert messages={changes.warnings} />
              <OutcomeTabs entity={entity} changes={changes} labels={labels} />
            </>
          )}
        </QueryContent>
        <DialogFooter>
          <ErrorAlert error={error} />
          <ButtonRow>
            <Button variant="default" disabled={isPending} onClick={onClose}>
              Cancel
            </Button>
            <Button
              color="danger"
              loading={isPending}
              disabled={!previewQuery.data}
              onClick={() => mutate()}
            >
              Undo import
            </Button>
          </ButtonRow>
        </DialogFooter>
      </Stack>
    </ImportDialog>
  );
}
