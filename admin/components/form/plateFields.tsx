import { Box, Group } from "@mantine/core";
import type { ReactNode } from "react";

import { TextField } from "./inputFields";
import classes from "./plateFields.module.css";
import type { FieldProps } from "./useField";

export function PlateField({ disabled }: Pick<FieldProps, "disabled">): ReactNode {
  return (
    <TextField
      name="plate"
      label="Plate"
      classNames={{ input: classes.plate }}
      spellCheck={false}
      disabled={disabled}
      data-autofocus={!disabled || undefined}
    />
  );
}

export function PlateAndRegionFields(): ReactNode {
  return (
    <Group align="flex-start" gap={8} wrap="nowrap">
      <Box flex={1}>
        <PlateField />
      </Box>
      <TextField name="region" label="Region" w="30%" />
    </Group>
  );
}
