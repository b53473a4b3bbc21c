import { Button, Stack, Text } from "@mantine/core";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";

import type { Tone } from "../../theme/theme";
import { ButtonRow } from "../ui/ButtonRow";
import { Dialog } from "../ui/Dialog";
import { ErrorAlert } from "../ui/ErrorAlert";

interface ArchiveModalProps {
  verb: string;
  itemName: string;
  consequence: string;
  archiveItem: () => Promise<void>;
  onClose: () => void;
  tone?: Tone;
  /** Details that follow `consequence`. */
  children?: ReactNode;
}

export function ArchiveModal({
  verb,
  itemName,
  consequence,
  archiveItem,
  onClose,
  tone = "danger",
  children,
}: ArchiveModalProps): ReactNode {
  const { mutate, isPending, error } = useMutation({ mutationFn: archiveItem, onSuccess: onClose });
  return (
    <Dialog title={`${verb} ${itemName}?`} onClose={onClose}>
      <Stack gap="lg">
        <Text c="dimmed">{consequence}</Text>
        {children}
        <ErrorAlert error={error} />
        <ButtonRow>
          <Button variant="default" onClick={onClose} data-autofocus>
            Cancel
          </Button>
          <Button color={tone} loading={isPending} onClick={() => mutate()}>
            {verb}
          </Button>
        </ButtonRow>
      </Stack>
    </Dialog>
  );
}
