import { useQuery } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";

import { getOperatorEndpoint } from "@shared/schemas/console/operator";

import { PageLayout } from "../components/layout/PageLayout";
import { SettingsForm } from "../components/settings/SettingsForm";
import { QueryContent } from "../components/ui/QueryContent";
import { callEndpoint } from "../lib/api";

export function SettingsPage(): ReactNode {
  // The form reads its values once, so it must not start from those of an earlier visit.
  const [openedAtMs] = useState(Date.now);
  const query = useQuery({
    queryKey: [getOperatorEndpoint.path, openedAtMs],
    queryFn: () => callEndpoint(getOperatorEndpoint, {}),
    // Behind the sign-in page the query has no observer, and its removal would unmount the form.
    gcTime: Infinity,
  });

  return (
    <PageLayout title="Settings" description="Your details, and what new tickets say.">
      <QueryContent query={query}>
        {(operator) => <SettingsForm operator={operator} />}
      </QueryContent>
    </PageLayout>
  );
}
