import type { ReactNode } from "react";
import { Clock } from "react-feather";

import { type AuditEntry, listAuditEntriesEndpoint } from "@shared/schemas/console/auditEntries";

import { PageLayout } from "../components/layout/PageLayout";
import { ChangeSummary } from "../components/overview/ChangeSummary";
import { TimeCell } from "../components/table/cells";
import type { Column } from "../components/table/ItemTable";
import { ServerTable } from "../components/table/ServerTable";
import { describeChangedFields } from "../lib/auditText";

const COLUMNS: Column<AuditEntry>[] = [
  {
    header: "Change",
    renderCell: (entry) => <ChangeSummary entry={entry} detail={describeChangedFields(entry)} />,
  },
  { header: "Made by", renderCell: (entry) => entry.userName },
  { header: "When", renderCell: (entry) => <TimeCell timestamp={entry.at} /> },
];

export function ChangeLogPage(): ReactNode {
  return (
    <PageLayout title="Change log" description="Who changed what in this console.">
      <ServerTable
        label="Change log"
        endpoint={listAuditEntriesEndpoint}
        columns={COLUMNS}
        searchLabel="Search by name or plate"
        emptyState={{
          icon: Clock,
          title: "No changes yet",
          message:
            "Everything that an administrator adds, edits, imports or archives is listed here.",
        }}
      />
    </PageLayout>
  );
}
