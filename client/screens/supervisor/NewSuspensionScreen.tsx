import { compact } from "es-toolkit";
import { type ReactNode, useState } from "react";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Chip, ChipGroup } from "@/components/ui/Chip";
import { DayRangePicker } from "@/components/ui/DayRangePicker";
import { Row } from "@/components/ui/Layout";
import { PickerChip } from "@/components/ui/PickerChip";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { Section } from "@/components/ui/Section";
import { TextField } from "@/components/ui/TextField";
import { useSession } from "@/context/SessionContext";
import { useZoneContext } from "@/hooks/checks/useZoneContext";
import { useAction } from "@/hooks/ui/useAction";
import { useToday } from "@/hooks/ui/useToday";
import { useDefaultZoneId } from "@/hooks/zones/useDefaultZoneId";
import type { ScreenProps } from "@/navigation/routes";
import type { DayRange } from "@shared/format/dayRange";
import { getDayBoundaryMs } from "@shared/rules/localTime";
import { addCalendarDays, getDayRange, HOUR_MS, toTimestamp } from "@shared/rules/time";
import {
  createSuspensionEndpoint,
  type Suspension,
  suspensionSchema,
} from "@shared/schemas/suspensions";

const COMMON_REASONS = ["Pay machine out of order", "Public holiday", "Signs missing"];
const PERIOD_OPTIONS = [
  { value: "twoHours", label: "Next 2 hours" },
  { value: "today", label: "Rest of today" },
  { value: "days", label: "Choose days" },
] as const;
type Period = (typeof PERIOD_OPTIONS)[number]["value"];

export default function NewSuspensionScreen({
  navigation,
}: ScreenProps<"NewSuspension">): ReactNode {
  const { api, clock, services, suspensions, toasts } = useSession();
  const { zones, timeZone } = useZoneContext();
  const today = useToday();
  const defaultZoneId = useDefaultZoneId();
  // Fixed, so that a retry after a lost response is the same request.
  const [{ id, openedAt }] = useState(() => ({
    id: services.generateUuid(),
    openedAt: clock.getTimestamp(),
  }));
  const [zoneId, setZoneId] = useState(defaultZoneId ?? zones[0]?.id ?? null);
  const [reason, setReason] = useState("");
  const [period, setPeriod] = useState<Period>("today");
  const [days, setDays] = useState<Partial<DayRange>>({});
  const [reasonError, setReasonError] = useState<string>();

  function getTimes(): Pick<Suspension, "startsAt" | "endsAt"> {
    if (period === "twoHours") {
      return { startsAt: openedAt, endsAt: toTimestamp(Date.parse(openedAt) + 2 * HOUR_MS) };
    }
    const { from = today, to = from } = period === "days" ? days : {};
    return {
      startsAt: from === today ? openedAt : getDayRange(from, timeZone).start,
      endsAt: toTimestamp(getDayBoundaryMs(to, "end", timeZone)),
    };
  }

  const [saveSuspension, isSaving] = useAction(async () => {
    const { error } = suspensionSchema.shape.reason.safeParse(reason);
    setReasonError(error?.issues[0]?.message);
    if (error) return;

    const body = {
      id,
      reason,
      zoneIds: compact([zoneId]),
      coversAllZones: zoneId === null,
      ...getTimes(),
    };
    await suspensions.persistItem(await api.callEndpoint(createSuspensionEndpoint, { body }));
    toasts.showToast({ tone: "success", message: "Suspension saved" });
    navigation.goBack();
  });

  return (
    <Screen
      header={<StackHeader title="Suspend a zone" />}
      footer={
        <Button
          label="Make parking free"
          flexGrow={1}
          isDisabled={period === "days" && !days.from}
          isLoading={isSaving}
          onPress={saveSuspension}
        />
      }
    >
      <Row>
        <PickerChip
          title="Zone"
          icon="map-pin"
          options={[
            { value: null, label: "All zones" },
            ...zones.map((zone) => ({ value: zone.id, label: zone.name })),
          ]}
          selectedValue={zoneId}
          onSelect={setZoneId}
        />
      </Row>
      <TextField
        label="Reason"
        hint="Officers see this when they check a vehicle."
        value={reason}
        error={reasonError}
        onChangeText={setReason}
        maxLength={suspensionSchema.shape.reason.maxLength ?? undefined}
      />
      <ChipGroup>
        {COMMON_REASONS.map((label) => (
          <Chip
            key={label}
            label={label}
            isSelected={label === reason}
            onPress={() => setReason(label)}
          />
        ))}
      </ChipGroup>
      <Section title="Free for">
        <ChipGroup>
          {PERIOD_OPTIONS.map(({ value, label }) => (
            <Chip
              key={value}
              label={label}
              isSelected={value === period}
              onPress={() => setPeriod(value)}
            />
          ))}
        </ChipGroup>
      </Section>
      {period === "days" && (
        <Card>
          <DayRangePicker
            range={days}
            minDay={today}
            maxDay={addCalendarDays(today, 365)}
            onChange={setDays}
          />
        </Card>
      )}
    </Screen>
  );
}
