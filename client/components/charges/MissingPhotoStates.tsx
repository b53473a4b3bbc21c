import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Icon } from "@/components/ui/Icon";
import { Column } from "@/components/ui/Layout";
import { MAX_CELL_FONT_SCALE, Text } from "@/components/ui/Text";

export function MissingThumbnail({ isUploaded }: { isUploaded: boolean }): ReactNode {
  return (
    <Column gap="xs" align="center">
      <Icon name="image" colour="foregroundMuted" />
      <Text
        variant="caption"
        colour="foregroundMuted"
        align="center"
        maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
      >
        {isUploaded ? "Couldn't load" : "Not received"}
      </Text>
    </Column>
  );
}

interface MissingPhotoProps {
  isUploaded: boolean;
  onRetry: () => void;
}

export function MissingPhoto({ isUploaded, onRetry }: MissingPhotoProps): ReactNode {
  if (!isUploaded) {
    return (
      <EmptyState
        icon="image"
        title="Not received"
        message="The phone that took this photo hasn't sent it yet, or no longer has it."
      />
    );
  }
  return (
    <EmptyState
      icon="image"
      tone="warning"
      title="Couldn't load this photo"
      message="Check your connection and try again."
    >
      <Button label="Try again" icon="refresh-cw" variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}
