import { orderBy } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Layout";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { SPACE } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";
import { useZoneContext } from "@/hooks/checks/useZoneContext";
import type { VehicleCheck } from "@/lib/checks/vehicleCheck";

import { getVerdictBadge } from "./verdictText";

const COLLAPSED_ZONE_COUNT = 5;

/** The verdict in each of the user's zones, authorised zones first. Absent for a single zone. */
export function ZoneVerdictList({ check }: { check: VehicleCheck }): ReactNode {
  const zoneContext = useZoneContext();
  const borderColor = usePalette().outline;
  const [visibleCount, setVisibleCount] = useState(COLLAPSED_ZONE_COUNT);
  const rows = orderBy(check.zoneVerdicts, [({ verdict }) => verdict === "authorised"], ["desc"]);
  if (rows.length <= 1) return null;

  return (
    <Section title="In each of your zones">
      <Card style={styles.card}>
        {rows.slice(0, visibleCount).map(({ zone }, index) => {
          const badge = getVerdictBadge(check, zone.id, zoneContext);
          return (
            <Row
              key={zone.id}
              accessible
              aria-label={`${zone.name}: ${badge.label}`}
              canWrap
              style={[
                styles.row,
                index > 0 && { borderColor, borderTopWidth: StyleSheet.hairlineWidth },
              ]}
            >
              <Text variant="bodyStrong">{zone.name}</Text>
              <Badge {...badge} />
            </Row>
          );
        })}
        {rows.length > visibleCount && (
          <Button
            label={`Show all ${rows.length} zones`}
            variant="plain"
            size="small"
            onPress={() => setVisibleCount(Infinity)}
          />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACE.sm },
  row: { justifyContent: "space-between", paddingVertical: SPACE.sm },
});
