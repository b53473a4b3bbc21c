import { Loader } from "@mantine/core";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { SessionContext } from "../../hooks/useSession";
import { sessionQuery } from "../../lib/session";
import { SignInPage } from "../../pages/SignInPage";
import { ConsoleLayout } from "../layout/ConsoleLayout";
import { StandaloneLayout } from "../layout/StandaloneLayout";
import { LoadError } from "../ui/LoadError";

/** Shows the requested page to a signed-in administrator, and the sign-in page to anyone else. */
export function SessionGate(): ReactNode {
  const query = useQuery(sessionQuery);
  if (query.data === undefined) {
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
  if (query.data === null) return <SignInPage />;

  return (
    <SessionContext value={query.data}>
      <ConsoleLayout />
    </SessionContext>
  );
}
