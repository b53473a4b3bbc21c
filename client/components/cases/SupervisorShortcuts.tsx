import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import type { IconName } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { Row } from "@/components/ui/Layout";
import { MAX_CELL_FONT_SCALE, Text } from "@/components/ui/Text";
import { SPACE } from "@/constants/theme";
import { useOpenCaseCounts } from "@/hooks/cases/useCases";
import { formatBadgeCount } from "@/lib/formatBadgeCount";

import { CASE_ICONS } from "./caseAppearances";

interface ShortcutProps {
  route: "Disputes" | "Reviews" | "Reports" | "Suspensions";
  /** By default, the name of `route`. */
  label?: string;
  icon: IconName;
  openCount?: number;
}

function Shortcut({ route, label = route, icon, openCount = 0 }: ShortcutProps): ReactNode {
  const navigation = useNavigation();
  const hasOpenCases = openCount > 0;
  return (
    <Card
      accessibilityLabel={hasOpenCases ? `${route}, ${openCount} open` : route}
      onPress={() => navigation.navigate(route)}
      style={styles.card}
    >
      <Row gap="xs" justify="space-between">
        <IconTile icon={icon} tone={hasOpenCases ? "warning" : "primary"} size={30} />
        {hasOpenCases && (
          <Text variant="title" colour="warning" maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
            {formatBadgeCount(openCount)}
          </Text>
        )}
      </Row>
      <Text variant="detailStrong">{label}</Text>
    </Card>
  );
}

export function SupervisorShortcuts(): ReactNode {
  const openCounts = useOpenCaseCounts();
  return (
    <Row canWrap align="stretch">
      <Shortcut route="Disputes" icon={CASE_ICONS.dispute} openCount={openCounts.dispute} />
      <Shortcut route="Reviews" icon={CASE_ICONS.review} openCount={openCounts.review} />
      <Shortcut route="Reports" icon="bar-chart-2" />
      <Shortcut route="Suspensions" label="Suspend" icon="pause-circle" />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    minWidth: "22%",
    justifyContent: "space-between",
    gap: SPACE.xs,
    padding: 10,
    paddingBottom: SPACE.sm,
  },
});
