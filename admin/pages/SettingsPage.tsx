import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { getOperatorEndpoint } from "@shared/schemas/console/operator";

import { PageLayout } from "../components/layout/PageLayout";
import { SettingsForm } from "../components/settings/SettingsForm";
import { QueryContent } from "../components/ui/QueryContent";
import { callEndpoint } from "../lib/api";

export function SettingsPage(): ReactNode {
  const query = useQuery({
    queryKey: [getOperatorEndpoint.path],
    queryFn: () => callEndpoint(getOperatorEndpoint, {}),
    // The form reads its values once, so it must not start from a cached copy.
    gcTime: 0,
  });

  return (
    <PageLayout title="Settings" description="Your details, and what new tickets say.">
      <QueryContent query={query}>
        {(operator) => <SettingsForm operator={operator} />}
      </QueryContent>
    </PageLayout>
  );
}
