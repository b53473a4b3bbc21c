import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { FullScreenLayout } from "@/components/camera/FullScreenModal";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Layout";

import { DraftPhoto } from "./DraftPhoto";

interface PhotoPreviewProps {
  title: string;
  photoId: string;
  onRetake: () => void;
  onDelete: () => void;
  onClose: () => void;
}

export function PhotoPreview({
  title,
  photoId,
  onRetake,
  onDelete,
  onClose,
}: PhotoPreviewProps): ReactNode {
  return (
    <FullScreenLayout
      title={title}
      closeLabel="Close photo"
      onClose={onClose}
      footer={
        <Row canWrap>
          <Button label="Delete" icon="trash-2" variant="danger" flexGrow={1} onPress={onDelete} />
          <Button label="Retake" icon="camera" flexGrow={1} onPress={onRetake} />
        </Row>
      }
    >
      <DraftPhoto photoId={photoId} contentFit="contain" style={StyleSheet.absoluteFill} />
    </FullScreenLayout>
  );
}
