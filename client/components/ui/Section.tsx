import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { SPACE } from "@/constants/theme";

import { Icon } from "./Icon";
import { Column, Row } from "./Layout";
import { Text } from "./Text";

interface SectionProps {
  title: string;
  /** Shown beside the title, because the end of a tall field can be off screen. */
  error?: string;
  children: ReactNode;
}

export function Section({ title, error, children }: SectionProps): ReactNode {
  return (
    <Column gap="sm">
      <Row canWrap align="flex-end" justify="space-between">
        <SectionTitle title={title} />
        {error !== undefined && <FieldError message={error} />}
      </Row>
      {children}
    </Column>
  );
}

export function SectionTitle({ title }: { title: string }): ReactNode {
  return (
    <Text role="heading" variant="label" colour="foregroundMuted" style={styles.title}>
      {title}
    </Text>
  );
}

export function FieldError({ message }: { message: string }): ReactNode {
  return (
    <Row accessible role="alert" aria-live="polite" style={styles.error}>
      <Icon name="alert-circle" size={16} colour="danger" />
      <Text variant="detailStrong" colour="danger">
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ title: { marginTop: SPACE.xs }, error: { maxWidth: "100%" } });
