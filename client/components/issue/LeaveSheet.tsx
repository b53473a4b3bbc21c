import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Layout";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useSession } from "@/context/SessionContext";
import { useAction } from "@/hooks/ui/useAction";

interface LeaveSheetProps {
  onLeave: () => void;
  onDrivenAway: () => void;
  onClose: () => void;
}

export function LeaveSheet({ onLeave, onDrivenAway, onClose }: LeaveSheetProps): ReactNode {
  const { draft } = useSession();
  const [discardAndLeave] = useAction(async () => {
    // The closed draft accepts no more changes, so the flow must end even if its removal fails.
    onLeave();
    await draft.discardDraft();
  });

  return (
    <Sheet onClose={onClose}>
      <Column gap="xs">
        <Text role="heading" variant="title">
          Leave this charge?
        </Text>
        <Text colour="foregroundMuted">
          It has not been issued. A saved draft waits for you on Home.
        </Text>
      </Column>
      <Column gap="sm">
        <Button label="Save draft" onPress={onLeave} />
        <Button
          label="Vehicle drove away"
          icon="log-out"
          variant="secondary"
          onPress={onDrivenAway}
        />
        <Button label="Discard" variant="danger" onPress={discardAndLeave} />
        <Button label="Keep editing" variant="plain" onPress={onClose} />
      </Column>
    </Sheet>
  );
}
