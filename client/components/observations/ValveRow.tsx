import { range } from "es-toolkit";
import { type ReactNode, useState } from "react";

import { Button } from "@/components/ui/Button";
import { Chip, ChipGroup } from "@/components/ui/Chip";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useProfile, useSession } from "@/context/SessionContext";
import { useAction } from "@/hooks/ui/useAction";
import { useNow } from "@/hooks/ui/useNow";
import { formatValves } from "@shared/format/observationPeriod";
import { formatTime } from "@shared/format/time";
import { MINUTE_MS } from "@shared/rules/time";
import type { Observation } from "@shared/schemas/observations";

const CLOCK_HOURS = range(1, 13);
/** After this time the positions are evidence, which a later check must not replace. */
const CORRECTION_INTERVAL_MS = 2 * MINUTE_MS;

function ValveSheet({
  observation,
  onClose,
}: {
  observation: Observation;
  onClose: () => void;
}): ReactNode {
  const { observations } = useSession();
  const [front, setFront] = useState(observation.valves?.front);
  const [rear, setRear] = useState(observation.valves?.rear);
  const [saveValves] = useAction(async () => {
    if (front && rear) await observations.recordValves(observation.id, { front, rear });
    onClose();
  }, "Couldn't save the valve positions. Try again.");

  const renderWheel = (
    name: string,
    selectedHour: number | undefined,
    onSelect: (hour: number) => void,
  ): ReactNode => (
    <Section title={`${name} kerbside wheel`}>
      <ChipGroup>
        {CLOCK_HOURS.map((hour) => (
          <Chip
            key={hour}
            label={String(hour)}
            accessibilityLabel={`${name} valve at ${hour} o'clock`}
            isSelected={hour === selectedHour}
            onPress={() => onSelect(hour)}
          />
        ))}
      </ChipGroup>
    </Section>
  );

  return (
    <Sheet
      onClose={onClose}
      footer={
        <Button label="Save" flexGrow={1} isDisabled={!front || !rear} onPress={saveValves} />
      }
    >
      <Text variant="title">Where does each valve point?</Text>
      <Text variant="detail" colour="foregroundMuted">
        Read the wheel as a clock face.
      </Text>
      {renderWheel("Front", front, setFront)}
      {renderWheel("Rear", rear, setRear)}
    </Sheet>
  );
}

/** Valves that point the same way at a later check show that the vehicle has not moved. */
export function ValveRow({ observation }: { observation: Observation }): ReactNode {
  const { timeZone } = useProfile().operator;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const nowMs = useNow();
  const { valves } = observation;
  const isEditable = !valves || nowMs - Date.parse(valves.at) < CORRECTION_INTERVAL_MS;

  return (
    <>
      <ListRow
        icon="disc"
        tone="foregroundMuted"
        title={valves ? `Valves at ${formatTime(valves.at, timeZone)}` : "Record valve positions"}
        subtitle={valves ? formatValves(valves) : "They show later whether it has moved"}
        onPress={isEditable ? () => setIsSheetOpen(true) : undefined}
      />
      {isSheetOpen && (
        <ValveSheet observation={observation} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
