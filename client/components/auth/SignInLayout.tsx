import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { Icon } from "@/components/ui/Icon";
import { Column, Row } from "@/components/ui/Layout";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { SPACE } from "@/constants/theme";
import { getErrorMessage } from "@/lib/api/errors";
import { SIGN_IN_ERROR_MESSAGES } from "@shared/format/signIn";

import { Logo } from "./Logo";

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
      <Column isFlexible gap="lg" style={styles.content}>
        <Row gap="lg" style={styles.brand}>
          <Logo size={64} />
          <Column isFlexible>
            <Text variant="figure">Kerbline</Text>
            <Text colour="foregroundMuted">Parking enforcement</Text>
          </Column>
        </Row>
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
      <Row gap="md" style={styles.content}>
        <Icon name="info" colour="foregroundMuted" />
        <Text variant="detail" colour="foregroundMuted">
          Received a parking charge? To view, pay or dispute it, use the portal address on your
          notice.
        </Text>
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.sm },
  brand: { paddingVertical: SPACE.xl },
});
