import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { SPACE } from "@/constants/theme";

import { Icon } from "./Icon";
import { Column, Row } from "./Layout";
import { Text } from "./Text";

interface SectionProps {
  title: string;
  /** The validation error of the section's field. */
  error?: string;
  children: ReactNode;
}

export function Section({ title, error, children }: SectionProps): ReactNode {
  return (
    <Column gap="sm">
      <SectionTitle title={title} />
      {children}
      {error !== undefined && <FieldError message={error} />}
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
    <Row accessible role="alert" aria-live="polite">
      <Icon name="alert-circle" size={16} colour="danger" />
      <Text variant="detailStrong" colour="danger">
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ title: { marginTop: SPACE.xs } });
