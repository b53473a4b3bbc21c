import type { ReactNode } from "react";

import { Icon } from "@/components/ui/Icon";
import { Column, Row } from "@/components/ui/Layout";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";

import { BrandHero } from "./BrandHero";

interface SignInLayoutProps {
  title: string;
  message: string;
  footer: ReactNode;
  children: ReactNode;
}

export function SignInLayout({ title, message, footer, children }: SignInLayoutProps): ReactNode {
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
