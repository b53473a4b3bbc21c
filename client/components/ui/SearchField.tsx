import type { ReactNode } from "react";

import { useMirroredText } from "@/hooks/ui/useMirroredText";

import { IconButton } from "./IconButton";
import { TextField } from "./TextField";

const MAX_SEARCH_LENGTH = 40;

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...textState }: SearchFieldProps): ReactNode {
  const { value, onChangeText } = useMirroredText(textState);

  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      icon="search"
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_SEARCH_LENGTH}
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== "" && (
          <IconButton
            icon="x"
            colour="foregroundMuted"
            accessibilityLabel="Clear search"
            onPress={() => onChangeText("")}
          />
        )
      }
    />
  );
}
