import { Input, SegmentedControl } from "@mantine/core";
import { capitalize } from "es-toolkit";
import type { ReactNode } from "react";

import { type Role, ROLES } from "@shared/schemas/accounts";

import { useField } from "./useField";

const OPTIONS = [...ROLES, "none" as const].map((value) => ({ value, label: capitalize(value) }));

/** Having no role is an option of its own, so that choosing a role twice does not remove it. */
export function RoleField(): ReactNode {
  const { value, onChange, error } = useField<Role | null>("role");
  return (
    <Input.Wrapper
      size="md"
      label="Role"
      labelElement="div"
      description="Only people with a role can use the phone app."
      error={error}
    >
      <SegmentedControl
        aria-label="Role"
        fullWidth
        mt={6}
        data={OPTIONS}
        value={value ?? "none"}
        onChange={(option) => onChange(option === "none" ? null : option)}
      />
    </Input.Wrapper>
  );
}
