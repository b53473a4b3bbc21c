import { type ReactNode, useState } from "react";

import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Layout";
import { ListRow } from "@/components/ui/ListRow";
import { PlateBadge } from "@/components/ui/PlateBadge";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useResolveItem } from "@/hooks/queue/useResolveItem";
import { QUEUE_OUTCOMES, type Flag, type QueueOutcome } from "@shared/schemas/queue";

import { OUTCOME_APPEARANCES } from "./outcomeAppearance";

const OUTCOME_DESCRIPTIONS: Record<QueueOutcome, string> = {
  charged: "Issue a charge notice now",
  gone: "It is no longer there",
  authorised: "It is allowed to park there",
};

interface ResolveButtonProps {
  item: Flag;
  onResolved: () => void;
}

/** A footer button that opens the choice of outcome. */
export function ResolveButton({ item, onResolved }: ResolveButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const resolveItem = useResolveItem(item, onResolved);

  function selectOutcome(outcome: QueueOutcome): void {
    setIsOpen(false);
    resolveItem(outcome);
  }

  return (
    <>
      <Button label="Resolve" icon="check" flexGrow={1} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet onClose={() => setIsOpen(false)}>
          <Row canWrap justify="space-between">
            <Text role="heading" variant="title">
              Choose the outcome
            </Text>
            <PlateBadge plate={item.plate} size="small" />
          </Row>
          {QUEUE_OUTCOMES.map((outcome) => {
            const { label, icon, tone } = OUTCOME_APPEARANCES[outcome];
            return (
              <ListRow
                key={outcome}
                icon={icon}
                tone={tone}
                title={label}
                subtitle={OUTCOME_DESCRIPTIONS[outcome]}
                onPress={() => selectOutcome(outcome)}
              />
            );
          })}
        </Sheet>
      )}
    </>
  );
}
