import { Anchor } from "@mantine/core";
import type { ReactNode } from "react";
import { Clock } from "react-feather";
import { Link } from "react-router";

import { joinDetails } from "@shared/format/text";
import { formatAge } from "@shared/format/time";
import { listAuditEntriesEndpoint } from "@shared/schemas/console/auditEntries";

import { ChangeSummary } from "./ChangeSummary";
import { useNow } from "../../hooks/useNow";
import { useTablePage } from "../../hooks/useTablePage";
import { EmptyState } from "../ui/EmptyState";
import { QueryContent } from "../ui/QueryContent";
import { SectionCard } from "../ui/SectionCard";

const ENTRY_COUNT = 6;

export function RecentChanges(): ReactNode {
  const nowMs = useNow();
  const { pageQuery } = useTablePage(listAuditEntriesEndpoint);

  return (
    <SectionCard
      title="Recent changes"
      accessory={
        <Anchor component={Link} to="/change-log" size="sm" fw={600} p="md" m="-md">
          See all
        </Anchor>
      }
    >
      <QueryContent query={pageQuery}>
        {({ items }) =>
          items
            .slice(0, ENTRY_COUNT)
            .map((entry) => (
              <ChangeSummary
                key={entry.id}
                entry={entry}
                detail={joinDetails(entry.userName, formatAge(entry.at, nowMs))}
              />
            ))
        }
      </QueryContent>
      {pageQuery.data?.totalCount === 0 && (
        <EmptyState
          icon={Clock}
          title="No changes yet"
          message="Changes made in this console appear here."
        />
      )}
    </SectionCard>
  );
}
