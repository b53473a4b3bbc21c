import { Anchor, Button, Group, Select, TextInput } from "@mantine/core";
import { useQuery } from "@tanstack/react-query";
import { capitalize } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { Printer } from "react-feather";

import { formatDayRange } from "@shared/format/dayRange";
import { joinDetails } from "@shared/format/text";
import { addCalendarDays, getLocalDay } from "@shared/rules/time";
import { getCallerEndpoint } from "@shared/schemas/endpoint";
import {
  exportCoverageEndpoint,
  exportTeamReportEndpoint,
  getCoverageEndpoint,
  getTeamReportEndpoint,
} from "@shared/schemas/patrolReports";
import { type ReportFilter, reportFilterSchema } from "@shared/schemas/reports";

import { PageLayout } from "../components/layout/PageLayout";
import { CoverageGrid, TeamTable } from "../components/reports/reportTables";
import { QueryContent } from "../components/ui/QueryContent";
import { SectionCard } from "../components/ui/SectionCard";
import { useNow } from "../hooks/useNow";
import { useSession } from "../hooks/useSession";
import { useZoneOptions } from "../hooks/useZoneOptions";
import { buildUrl, callEndpoint } from "../lib/api";
const ENDPOINTS = {
  coverage: getCallerEndpoint(getCoverageEndpoint, "administrator"),
  team: getCallerEndpoint(getTeamReportEndpoint, "administrator"),
};

function ReportSections({ query }: { query: ReportFilter }): ReactNode {
  const coverageQuery = useQuery({
    queryKey: [ENDPOINTS.coverage.path, query],
    queryFn: () => callEndpoint(ENDPOINTS.coverage, { query }),
  });
  const teamQuery = useQuery({
    queryKey: [ENDPOINTS.team.path, query],
    queryFn: () => callEndpoint(ENDPOINTS.team, { query }),
  });
  const renderCsvLink = (
    endpoint: typeof exportCoverageEndpoint | typeof exportTeamReportEndpoint,
  ): ReactNode => (
    <Anchor
      className="screen-only"
      href={buildUrl(getCallerEndpoint(endpoint, "administrator"), { query })}
      download
      size="sm"
      fw={600}
      p="md"
      m="-md"
    >
      Export CSV
    </Anchor>
  );

  return (
    <>
      <SectionCard title="Visits" accessory={renderCsvLink(exportCoverageEndpoint)}>
        <QueryContent query={coverageQuery}>
          {(coverage) => <CoverageGrid coverage={coverage} />}
        </QueryContent>
      </SectionCard>
      <SectionCard title="Team" accessory={renderCsvLink(exportTeamReportEndpoint)}>
        <QueryContent query={teamQuery}>
          {({ items }) => <TeamTable members={items} />}
        </QueryContent>
      </SectionCard>
    </>
  );
}

export function ReportsPage(): ReactNode {
  const { operator, zones } = useSession();
  const today = getLocalDay(useNow(), operator.timeZone);
  const [filter, setFilter] = useState<ReportFilter>({
    from: addCalendarDays(today, -7),
    to: addCalendarDays(today, -1),
  });
  const zoneOptions = useZoneOptions(zones.map(({ id }) => id));
  const { data: query, error } = reportFilterSchema.safeParse(filter);
  const zoneName = zones.find(({ id }) => id === filter.zoneId)?.name;

  return (
    <PageLayout
      title="Patrol report"
      description={joinDetails(operator.name, zoneName, query && formatDayRange(query))}
      actions={
        <Button
          className="screen-only"
          leftSection={<Printer size={18} aria-hidden />}
          onClick={() => window.print()}
        >
          Print
        </Button>
      }
    >
      <Group className="screen-only" align="flex-start" gap="xs">
        {(["from", "to"] as const).map((name) => (
          <TextInput
            key={name}
            type="date"
            label={capitalize(name)}
            max={today}
            value={filter[name]}
            error={error?.issues.find(({ path }) => path[0] === name)?.message}
            onChange={(event) => setFilter({ ...filter, [name]: event.target.value })}
          />
        ))}
        <Select
          label="Zone"
          placeholder="All zones"
          searchable
          clearable
          clearButtonProps={{ "aria-label": "Clear Zone" }}
          data={zoneOptions}
          value={filter.zoneId ?? null}
          onChange={(zoneId) => setFilter({ ...filter, zoneId: zoneId ?? undefined })}
        />
      </Group>
      {query && <ReportSections query={query} />}
    </PageLayout>
  );
}
