import { Center, Loader } from "@mantine/core";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { SessionContext } from "../../hooks/useSession";
import { sessionQuery } from "../../lib/session";
import { SignInPage } from "../../pages/SignInPage";
import { ConsoleLayout } from "../layout/ConsoleLayout";
import { QueryContent } from "../ui/QueryContent";

/** Shows the requested page to a signed-in administrator, and the sign-in page to anyone else. */
export function SessionGate(): ReactNode {
  const query = useQuery(sessionQuery);
  if (query.isPending) {
    return (
      <Center h="100dvh">
        <Loader role="status" aria-label="Loading" />
      </Center>
    );
  }
  return (
    <QueryContent query={query}>
      {(session) =>
        session ? (
          <SessionContext value={session}>
            <ConsoleLayout />
          </SessionContext>
        ) : (
          <SignInPage />
        )
      }
    </QueryContent>
  );
}
