import { SimpleGrid } from "@mantine/core";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { joinDetails } from "@shared/format/text";
import { formatInstant } from "@shared/format/time";
import { getOverviewEndpoint, type Overview } from "@shared/schemas/console/overview";

import { PageLayout } from "../components/layout/PageLayout";
import { DailyCharges } from "../components/overview/DailyCharges";
import { FailedEmailAlert } from "../components/overview/FailedEmailAlert";
import { OverviewFigures } from "../components/overview/OverviewFigures";
import { RecentChanges } from "../components/overview/RecentChanges";
import { countRemainingSteps, SetupChecklist } from "../components/overview/SetupChecklist";
import { QueryContent } from "../components/ui/QueryContent";
import { useNow } from "../hooks/useNow";
import { useSession } from "../hooks/useSession";
import { callEndpoint } from "../lib/api";

function OverviewContent({ overview }: { overview: Overview }): ReactNode {
  const { operator } = useSession();
  // The checklist's optional steps stay visible until there is a charge to show.
  const isOperating = countRemainingSteps(overview, operator) === 0 && overview.days.length > 0;

  return (
    <>
      <FailedEmailAlert emailCount={overview.failedEmailCount} />
      <OverviewFigures overview={overview} isOperating={isOperating} />
      <SimpleGrid cols={{ base: 1, lg: 2 }} spacing="lg">
        {isOperating ? (
          <DailyCharges days={overview.days} />
        ) : (
          <SetupChecklist overview={overview} />
        )}
        <RecentChanges />
      </SimpleGrid>
    </>
  );
}

export function OverviewPage(): ReactNode {
  const { name, timeZone } = useSession().operator;
  const today = formatInstant(useNow(), timeZone, "EEEE, d MMMM");
  const query = useQuery({
    queryKey: [getOverviewEndpoint.path],
    queryFn: () => callEndpoint(getOverviewEndpoint, {}),
  });

  return (
    <PageLayout title={name} description={joinDetails(today, timeZone)}>
      <QueryContent query={query}>
        {(overview) => <OverviewContent overview={overview} />}
      </QueryContent>
    </PageLayout>
  );
}
