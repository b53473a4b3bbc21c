import type { ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import { Icon } from "@/components/ui/Icon";
import { Column, Row } from "@/components/ui/Layout";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { getErrorMessage } from "@/lib/api/errors";
import { SIGN_IN_ERROR_MESSAGES } from "@shared/format/signIn";

import { BrandHero } from "./BrandHero";

interface SignInLayoutProps {
  title: string;
  message: string;
  /** The error of the last request, if it failed. */
  error: Error | null;
  footer: ReactNode;
  children: ReactNode;
}

export function SignInLayout({
  title,
  message,
  error,
  footer,
  children,
}: SignInLayoutProps): ReactNode {
  return (
    <Screen footer={footer}>
      <Column isFlexible gap="lg">
        <BrandHero />
        <Column gap="xs">
          <Text role="heading" variant="display">
            {title}
          </Text>
          <Text colour="foregroundMuted">{message}</Text>
        </Column>
        {error && (
          <Banner
            tone="danger"
            icon="alert-circle"
            title={getErrorMessage(error, SIGN_IN_ERROR_MESSAGES)}
          />
        )}
        {children}
      </Column>
      <Row gap="md">
        <Icon name="info" colour="foregroundMuted" />
        <Text variant="detail" colour="foregroundMuted">
          Received a parking charge? To view, pay or dispute it, use the portal address on your
          notice.
        </Text>
      </Row>
    </Screen>
  );
}
