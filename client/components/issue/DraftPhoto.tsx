import { Image, type ImageProps } from "expo-image";
import type { ReactNode } from "react";

import { useSession } from "@/context/SessionContext";
import { getPhotoPath } from "@/lib/photos/photoPaths";

interface DraftPhotoProps extends Pick<ImageProps, "style" | "contentFit"> {
  photoId: string;
}

export function DraftPhoto({ photoId, ...imageProps }: DraftPhotoProps): ReactNode {
  const { services, userId } = useSession();
  const uri = services.photoFiles.getPhotoUri(getPhotoPath(userId, photoId));
  return <Image source={{ uri }} accessibilityLabel="Evidence photo" {...imageProps} />;
}
