import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";

import { ChargeLoader } from "@/components/charges/ChargeLoader";
import { PhotoGallery } from "@/components/charges/PhotoGallery";
import { ColourSchemeContext } from "@/context/ColourSchemeContext";
import type { ScreenProps } from "@/navigation/routes";

export default function PhotoViewerScreen({ route }: ScreenProps<"PhotoViewer">): ReactNode {
  const { chargeId, photoId } = route.params;
  return (
    <ColourSchemeContext value="dark">
      <StatusBar style="light" />
      <ChargeLoader chargeId={chargeId} title="Photos">
        {(charge) => <PhotoGallery charge={charge} initialPhotoId={photoId} />}
      </ChargeLoader>
    </ColourSchemeContext>
  );
}
