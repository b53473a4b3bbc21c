import { Box, Center, Flex, Stack, Text } from "@mantine/core";
import { useDocumentTitle } from "@mantine/hooks";
import { type ReactNode, useState } from "react";

import { CodeForm } from "../components/auth/CodeForm";
import { EmailForm } from "../components/auth/EmailForm";
import { Brand } from "../components/ui/Brand";
import { useToastDismissal } from "../hooks/useToastDismissal";
import type { CodeRequest } from "../lib/session";

export function SignInPage({ isSessionExpired }: { isSessionExpired: boolean }): ReactNode {
  useDocumentTitle("Sign in · Kerbline");
  const [codeRequest, setCodeRequest] = useState<CodeRequest | null>(null);
  // A notification from the previous session can name a person or a vehicle.
  useToastDismissal();

  return (
    <Flex component="main" mih="100dvh">
      <Stack visibleFrom="md" flex={1} justify="flex-end" gap={56} pb={72} bg="var(--hero)">
        <Stack gap="xs" px={56} maw={560}>
          <Text fz={44} fw={700} lh={1.1} c="var(--on-hero)">
            Operator console
          </Text>
          <Text size="lg" c="var(--on-hero-muted)">
            Manage the staff, zones and permits that your officers rely on in the street.
          </Text>
        </Stack>
        <Box style={{ borderTop: "30px double var(--plate)" }} />
      </Stack>
      <Center flex={1} miw={0} p="lg">
        <Stack gap="xl" w="100%" maw={380}>
          <Brand />
          {codeRequest ? (
            <CodeForm
              codeRequest={codeRequest}
              onCodeSent={setCodeRequest}
              onBack={() => setCodeRequest(null)}
            />
          ) : (
            <EmailForm isSessionExpired={isSessionExpired} onCodeSent={setCodeRequest} />
          )}
        </Stack>
      </Center>
    </Flex>
  );
}
