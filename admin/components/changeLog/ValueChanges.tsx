import { Text, VisuallyHidden } from "@mantine/core";
import type { ReactNode } from "react";
import { ArrowRight } from "react-feather";

import type { AuditEntry } from "@shared/schemas/console/auditEntries";

import { useSession } from "../../hooks/useSession";
import { describeValueChanges } from "../../lib/fieldText";

/** One line for each changed field, with its old and new value. */
export function ValueChanges(
  change: Pick<AuditEntry, "changedFields" | "oldValues" | "newValues">,
): ReactNode {
  return describeValueChanges(change, useSession()).map(({ label, oldText, newText }) => (
    <Text key={label} span inherit display="block">
      {label}
      {newText && (
        <>
          : <del>{oldText}</del> <ArrowRight size={14} style={{ verticalAlign: -2 }} aria-hidden />
          <VisuallyHidden>changed to</VisuallyHidden>{" "}
          <Text component="ins" inherit td="none" fw={600} c="var(--foreground)">
            {newText}
          </Text>
        </>
      )}
    </Text>
  ));
}
