import { Button } from "@mantine/core";
import { upperFirst } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { RotateCcw, Upload } from "react-feather";

import { IMPORT_NOUNS } from "@shared/schemas/console/importFields";
import { type ImportSummary, listImportsEndpoint } from "@shared/schemas/console/imports";

import { UndoModal } from "../components/imports/UndoModal";
import { PageLayout } from "../components/layout/PageLayout";
import { TimeCell } from "../components/table/cells";
import type { Column } from "../components/table/ItemTable";
import { ServerTable } from "../components/table/ServerTable";
import { DetailText } from "../components/ui/DetailText";
import { StatusBadge } from "../components/ui/StatusBadge";
import { describeCounts, getImportLabels } from "../lib/importOutcomes";
import type { Tone } from "../theme/theme";

const STATUS_BADGES: Record<ImportSummary["status"], { tone: Tone; label: string }> = {
  current: { tone: "success", label: "In use" },
  replaced: { tone: "muted", label: "Replaced" },
  undone: { tone: "warning", label: "Undone" },
};

function getImportName({ entity, fileName }: ImportSummary): string {
  return fileName ?? `Import of ${IMPORT_NOUNS[entity][1]}`;
}

const COLUMNS: Column<ImportSummary>[] = [
  {
    header: "File",
    width: "26%",
    renderCell: (summary) => (
      <DetailText
        title={getImportName(summary)}
        detail={upperFirst(IMPORT_NOUNS[summary.entity][1])}
      />
    ),
  },
  {
    header: "Result",
    renderCell: (summary) => describeCounts(summary, getImportLabels(summary.entity)),
  },
  { header: "Made by", renderCell: ({ userName }) => userName },
  { header: "When", renderCell: ({ importedAt }) => <TimeCell timestamp={importedAt} /> },
  { header: "Status", renderCell: ({ status }) => <StatusBadge {...STATUS_BADGES[status]} /> },
];

export function ImportsPage(): ReactNode {
  const [importToUndo, setImportToUndo] = useState<ImportSummary | null>(null);
  return (
    <PageLayout
      title="Imports"
      description="Every imported file. To bring back one that was replaced, undo its replacement."
    >
      <ServerTable
        label="Imports"
        endpoint={listImportsEndpoint}
        columns={COLUMNS}
        searchLabel="Search by file or person"
        emptyState={{
          icon: Upload,
          title: "No imports yet",
          message: "Choose Import on the Zones, Violation codes, Staff, Permits or Whitelist page.",
        }}
        renderActions={(summary) =>
          summary.status === "current" && (
            <Button
              variant="subtle"
              size="sm"
              h={44}
              px="sm"
              leftSection={<RotateCcw size={16} aria-hidden />}
              aria-label={`Undo ${getImportName(summary)}`}
              onClick={() => setImportToUndo(summary)}
            >
              Undo
            </Button>
          )
        }
      />
      {importToUndo && <UndoModal summary={importToUndo} onClose={() => setImportToUndo(null)} />}
    </PageLayout>
  );
}
