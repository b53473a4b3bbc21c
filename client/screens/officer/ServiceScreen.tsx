import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import { SinglePhotoCamera } from "@/components/camera/SinglePhotoCamera";
import { ChargeHero } from "@/components/charges/ChargeHero";
import { ChargeLoader } from "@/components/charges/ChargeLoader";
import { SERVICE_OPTIONS } from "@/components/charges/serviceOptions";
import { IssuedHeading } from "@/components/printer/IssuedHeading";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { useSession } from "@/context/SessionContext";
import { useStartCorrection } from "@/hooks/issue/useStartCorrection";
import { usePermissionStatus } from "@/hooks/permissions/usePermissionStatus";
import { useAction } from "@/hooks/ui/useAction";
import type { ScreenProps } from "@/navigation/routes";
import { playSuccessHaptic } from "@/services/haptics";
import { SERVICE_METHOD_LABELS } from "@shared/format/charge";
import type { CapturedPhoto } from "@shared/schemas/chargePhotos";
import type { Charge } from "@shared/schemas/charges";
import { SERVICE_METHODS, type ServiceMethod } from "@shared/schemas/chargeService";

function ServiceChoices({ charge }: { charge: Charge }): ReactNode {
  const navigation = useNavigation();
  const { charges, toasts } = useSession();
  const startCorrection = useStartCorrection(charge);
  const canUseCamera = usePermissionStatus("camera") !== "denied";
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  async function saveService(method: ServiceMethod, photos?: CapturedPhoto[]): Promise<void> {
    await charges.recordService(charge.id, method, photos);
    playSuccessHaptic();
    toasts.showToast({ tone: "success", message: SERVICE_METHOD_LABELS[method] });
    setIsCameraOpen(false);
    navigation.goBack();
  }
  const [recordService] = useAction(saveService, "Couldn't save that. Try again.");

  const footer = (
    <>
      {startCorrection && (
        <Button
          label="Correct it"
          icon="edit-2"
          variant="secondary"
          flexGrow={1}
          onPress={startCorrection}
        />
      )}
      <Button
        label={charge.service ? "Close" : "Later"}
        variant="secondary"
        flexGrow={1}
        onPress={() => navigation.goBack()}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <IssuedHeading charge={charge} />
      <ChargeHero charge={charge} />
      <Section title="How was it served?">
        {SERVICE_METHODS.map((method) => (
          <Card
            key={method}
            onPress={() =>
              method === "windscreen" && canUseCamera
                ? setIsCameraOpen(true)
                : recordService(method)
            }
          >
            <ListRow
              {...SERVICE_OPTIONS[method]}
              trailing={
                <Icon
                  name={method === charge.service?.method ? "check" : "chevron-right"}
                  colour="foregroundMuted"
                />
              }
            />
          </Card>
        ))}
      </Section>
      {isCameraOpen && (
        <SinglePhotoCamera
          title="Ticket in place"
          hint="Show the ticket on the windscreen, and the plate if you can"
          belowShutter={
            <Button
              label="Save without a photo"
              variant="plain"
              size="small"
              onPress={() => recordService("windscreen")}
            />
          }
          onPhoto={(photo) => saveService("windscreen", [photo])}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
    </Screen>
  );
}

export default function ServiceScreen({ route }: ScreenProps<"Service">): ReactNode {
  return (
    <ChargeLoader chargeId={route.params.chargeId} title="Service">
      {(charge) => <ServiceChoices charge={charge} />}
    </ChargeLoader>
  );
}
