import { Button, Stack, Text } from "@mantine/core";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { ButtonRow } from "../ui/ButtonRow";
import { Dialog } from "../ui/Dialog";
import { ErrorAlert } from "../ui/ErrorAlert";

interface ArchiveModalProps {
  verb: string;
  itemName: string;
  consequence: string;
  archiveItem: () => Promise<void>;
  onClose: () => void;
}

export function ArchiveModal({
  verb,
  itemName,
  consequence,
  archiveItem,
  onClose,
}: ArchiveModalProps): ReactNode {
  const { mutate, isPending, error } = useMutation({ mutationFn: archiveItem, onSuccess: onClose });
  return (
    <Dialog title={`${verb} ${itemName}?`} onClose={onClose}>
      <Stack gap="lg">
        <Text c="dimmed">{consequence}</Text>
        <ErrorAlert error={error} />
        <ButtonRow>
          <Button variant="default" onClick={onClose} data-autofocus>
            Cancel
          </Button>
          <Button color="danger" loading={isPending} onClick={() => mutate()}>
            {verb}
          </Button>
        </ButtonRow>
      </Stack>
    </Dialog>
  );
}
