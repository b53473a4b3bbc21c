import { omitBy } from "es-toolkit";
import type { ReactNode } from "react";
import { Clock } from "react-feather";

import { type AuditEntry, listAuditEntriesEndpoint } from "@shared/schemas/console/auditEntries";

import { ValueChanges } from "../components/changeLog/ValueChanges";
import { PageLayout } from "../components/layout/PageLayout";
import { ChangeSummary } from "../components/overview/ChangeSummary";
import { TimeCell } from "../components/table/cells";
import type { Column } from "../components/table/ItemTable";
import { ServerTable } from "../components/table/ServerTable";
import { useSession } from "../hooks/useSession";
import { describeValues } from "../lib/fieldText";

function ChangeCell({ entry }: { entry: AuditEntry }): ReactNode {
  const session = useSession();
  if (entry.action === "updated") {
    return <ChangeSummary entry={entry} detail={<ValueChanges {...entry} />} />;
  }
  const values = omitBy(
    entry.newValues ?? entry.oldValues ?? {},
    (value) => value === entry.summary,
  );
  return <ChangeSummary entry={entry} detail={describeValues(values, session)} />;
}

const COLUMNS: Column<AuditEntry>[] = [
  {
    header: "Change",
    width: "64%",
    renderCell: (entry) => <ChangeCell entry={entry} />,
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
