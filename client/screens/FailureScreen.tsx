import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Column } from "@/components/ui/Layout";
import { Screen } from "@/components/ui/Screen";
import { useRuntime } from "@/context/RuntimeContext";

export default function FailureScreen({ title }: { title: string }): ReactNode {
  const { services, reportError } = useRuntime();

  function restartApp(): void {
    services.appLifecycle.restartApp().catch(reportError);
  }

  return (
    <Screen
      footer={
        <Button label="Restart Kerbline" icon="refresh-cw" flexGrow={1} onPress={restartApp} />
      }
    >
      <Column isFlexible justify="center">
        <EmptyState
          icon="alert-triangle"
          tone="warning"
          title={title}
          message="Your charges and photos are still saved on this phone. Restart to carry on."
        />
      </Column>
    </Screen>
  );
}
