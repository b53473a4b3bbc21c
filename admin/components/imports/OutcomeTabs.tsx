import { Group, Paper, Tabs, Text } from "@mantine/core";
import { type ReactNode, useState } from "react";
import { Archive, Edit3, type Icon, Plus, Slash } from "react-feather";

import type { ImportEntity } from "@shared/schemas/console/importFields";
import { type ChangeList, ROW_OUTCOMES, type RowOutcome } from "@shared/schemas/console/imports";

import { ListedRowTable } from "./ListedRowTable";
import classes from "./OutcomeTabs.module.css";
import type { OutcomeLabels } from "../../lib/importOutcomes";
import type { Tone } from "../../theme/theme";
import { IconTile } from "../ui/IconTile";

const OUTCOME_STYLES: Record<RowOutcome, { icon: Icon; tone: Tone }> = {
  added: { icon: Plus, tone: "success" },
  changed: { icon: Edit3, tone: "primary" },
  archived: { icon: Archive, tone: "danger" },
  skipped: { icon: Slash, tone: "warning" },
};

/** The first of these that has rows opens, because existing records need checking most. */
const OUTCOME_PRIORITY: RowOutcome[] = ["changed", "archived", "added", "skipped"];

interface OutcomeTabsProps {
  entity: ImportEntity;
  changes: ChangeList;
  labels: OutcomeLabels;
  initialOutcome?: RowOutcome;
}

/** The count of each outcome, as a tab that lists its first rows. */
export function OutcomeTabs({
  entity,
  changes,
  labels,
  initialOutcome,
}: OutcomeTabsProps): ReactNode {
  const getCount = (outcome: RowOutcome): number => changes[`${outcome}Count`];
  const [chosenOutcome, setChosenOutcome] = useState<string | null>(initialOutcome ?? null);
  const listedOutcomes = OUTCOME_PRIORITY.filter((outcome) => getCount(outcome) > 0);
  const openOutcome =
    listedOutcomes.find((outcome) => outcome === chosenOutcome) ?? listedOutcomes[0];
  if (!openOutcome) return null;
  const rows = changes.listedRows.filter(({ outcome }) => outcome === openOutcome);

  return (
    <Tabs unstyled classNames={classes} value={openOutcome} onChange={setChosenOutcome}>
      <Tabs.List>
        {ROW_OUTCOMES.map((outcome) => (
          <Tabs.Tab key={outcome} value={outcome} disabled={getCount(outcome) === 0}>
            <Group gap="xs" wrap="nowrap">
              <IconTile
                {...OUTCOME_STYLES[outcome]}
                {...(getCount(outcome) === 0 && { tone: "muted" })}
                size={36}
              />
              <div>
                <Text fz={20} fw={700} lh={1.2}>
                  {getCount(outcome).toLocaleString("en")}
                </Text>
                <Text size="sm" lh={1.2}>
                  {labels[outcome]}
                </Text>
              </div>
            </Group>
          </Tabs.Tab>
        ))}
      </Tabs.List>
      <Tabs.Panel value={openOutcome} mt="sm">
        <Paper>
          <ListedRowTable entity={entity} label={labels[openOutcome]} rows={rows} />
        </Paper>
        {rows.length < getCount(openOutcome) && (
          <Text size="sm" c="dimmed" ta="center" mt="xs">
            Showing the first {rows.length} of {getCount(openOutcome).toLocaleString("en")}
          </Text>
        )}
      </Tabs.Panel>
    </Tabs>
  );
}
