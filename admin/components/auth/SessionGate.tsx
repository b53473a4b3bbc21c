import { Loader } from "@mantine/core";
import { useQuery } from "@tanstack/react-query";
import { Activity, type ReactNode } from "react";

import { SessionContext } from "../../hooks/useSession";
import { sessionQuery } from "../../lib/session";
import { SignInPage } from "../../pages/SignInPage";
import { OVERLAY_CONTAINER_ID } from "../../theme/theme";
import { ConsoleLayout } from "../layout/ConsoleLayout";
import { NavigationGuard } from "../layout/NavigationGuard";
import { StandaloneLayout } from "../layout/StandaloneLayout";
import { LoadError } from "../ui/LoadError";

/**
 * Shows the requested page to a signed-in administrator, and the sign-in page to anyone else. The
 * page of an expired session is hidden, not unmounted, so that its administrator loses no input.
 */
export function SessionGate(): ReactNode {
  const query = useQuery(sessionQuery);
  const session = query.data;
  if (session === undefined) {
    return (
      <StandaloneLayout>
        {query.isError ? (
          <LoadError query={query} />
        ) : (
          <Loader role="status" aria-label="Loading" />
        )}
      </StandaloneLayout>
    );
  }
  if (session === null) return <SignInPage isSessionExpired={false} />;

  return (
    <>
      {session.isExpired && <SignInPage isSessionExpired />}
      <Activity key={session.user.id} mode={session.isExpired ? "hidden" : "visible"}>
        <SessionContext value={session}>
          <ConsoleLayout />
        </SessionContext>
        {/* Dialogs and dropdowns render here. Under document.body they would stay visible. */}
        <div id={OVERLAY_CONTAINER_ID} />
      </Activity>
      {!session.isExpired && <NavigationGuard />}
    </>
  );
}
