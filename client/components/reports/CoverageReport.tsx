import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { HeroCard } from "@/components/ui/HeroCard";
import { Column, Row } from "@/components/ui/Layout";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { Text } from "@/components/ui/Text";
import { MIN_TOUCH_SIZE, RADIUS, type Tone } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";
import { useCoverage } from "@/hooks/reports/useReport";
import { formatDayRange } from "@shared/format/dayRange";
import {
  type CoverageCell,
  describeCoverage,
  formatVisitTarget,
  listCoverageCells,
} from "@shared/format/patrolReports";
import { formatDay } from "@shared/format/time";
import type { Coverage, ZoneCoverage } from "@shared/schemas/patrolReports";

import { EmptyReport, ReportContent, type ReportProps } from "./ReportContent";
import { type ZoneDay, ZoneVisitsSheet } from "./ZoneVisitsSheet";

const DAYS_PER_ROW = 7;

/** More cells at once would block the JavaScript thread. */
const PAGE_CELL_COUNT = 200;

const CELL_TONES: Record<CoverageCell["state"], Tone> = {
  met: "success",
  short: "warning",
  missed: "danger",
  due: "primary",
  none: "foregroundMuted",
};

interface ZoneGridProps {
  coverage: Coverage;
  zone: ZoneCoverage;
  onSelect: (zoneDay: ZoneDay) => void;
}

function ZoneGrid({ coverage, zone, onSelect }: ZoneGridProps): ReactNode {
  const palette = usePalette();

  return (
    <Column gap="xxs">
      <Row canWrap justify="space-between">
        <Text variant="bodyStrong">{zone.zoneName}</Text>
        <Text variant="detail" colour="foregroundMuted">
          {formatVisitTarget(zone)}
        </Text>
      </Row>
      <View style={styles.grid}>
        {listCoverageCells(coverage, zone).map(({ day, text, state }) => (
          <SpringPressable
            key={day}
            aria-label={`${zone.zoneName}, ${formatDay(day)}: ${text}`}
            onPress={() => onSelect({ zone, day })}
            style={[styles.column, styles.cell]}
          >
            <View style={[styles.fill, { backgroundColor: palette[CELL_TONES[state]] }]} />
            <Text
              variant="bodyStrong"
              colour={CELL_TONES[state]}
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {text}
            </Text>
          </SpringPressable>
        ))}
      </View>
    </Column>
  );
}

function CoverageContent({ filter, coverage }: ReportProps & { coverage: Coverage }): ReactNode {
  const [selectedCell, setSelectedCell] = useState<ZoneDay>();
  const [pageCount, setPageCount] = useState(1);
  const shownCount = Math.ceil((pageCount * PAGE_CELL_COUNT) / coverage.days.length);
  const { title, detail } = describeCoverage(coverage);

  return (
    <>
      <HeroCard>
        <Column gap="xxs">
          <Text variant="label" colour="onHeroMuted">
            {formatDayRange(filter)}
          </Text>
          <Text variant="display" colour="onHero">
            {title}
          </Text>
          <Text colour="onHeroMuted">{detail}</Text>
        </Column>
      </HeroCard>
      <Card>
        <View style={styles.grid}>
          {coverage.days.slice(0, DAYS_PER_ROW).map((day) => (
            <Text
              key={day}
              variant="label"
              colour="foregroundMuted"
              align="center"
              style={styles.column}
            >
              {formatDay(day, "EEE")}
            </Text>
          ))}
        </View>
        {coverage.zones.slice(0, shownCount).map((zone) => (
          <ZoneGrid key={zone.zoneId} coverage={coverage} zone={zone} onSelect={setSelectedCell} />
        ))}
      </Card>
      {coverage.zones.length > shownCount && (
        <Button
          label="Show more zones"
          variant="secondary"
          onPress={() => setPageCount(pageCount + 1)}
        />
      )}
      {selectedCell && (
        <ZoneVisitsSheet {...selectedCell} onClose={() => setSelectedCell(undefined)} />
      )}
    </>
  );
}

export function CoverageReport({ filter }: ReportProps): ReactNode {
  return (
    <ReportContent query={useCoverage(filter)}>
      {(coverage) =>
        coverage.zones.length === 0 ? (
          <EmptyReport title="No visits found" filter={filter} />
        ) : (
          <CoverageContent filter={filter} coverage={coverage} />
        )
      }
    </ReportContent>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -3 },
  column: { width: "14.28%" },
  cell: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  fill: { position: "absolute", inset: 3, borderRadius: RADIUS.tile, opacity: 0.12 },
});
