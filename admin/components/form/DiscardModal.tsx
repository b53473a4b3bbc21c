import { Button, Text } from "@mantine/core";
import type { ReactNode } from "react";

import { ButtonRow } from "../ui/ButtonRow";
import { Dialog } from "../ui/Dialog";

interface DiscardModalProps {
  onDiscard: () => void;
  onCancel: () => void;
}

export function DiscardModal({ onDiscard, onCancel }: DiscardModalProps): ReactNode {
  return (
    <Dialog title="Discard your changes?" onClose={onCancel}>
      <Text c="dimmed" mb="lg">
        What you entered has not been saved.
      </Text>
      <ButtonRow>
        <Button variant="default" onClick={onCancel} data-autofocus>
          Keep editing
        </Button>
        <Button color="danger" onClick={onDiscard}>
          Discard
        </Button>
      </ButtonRow>
    </Dialog>
  );
}
