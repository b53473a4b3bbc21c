import type { CapturedPhoto } from "../schemas/chargePhotos";
import type { Charge } from "../schemas/charges";

/** Returns the photos that the server has as evidence for `charge`, in the order of the events. */
export function listReceivedPhotos(charge: Charge): CapturedPhoto[] {
  return [...charge.observationPhotos, ...charge.photos, ...charge.servicePhotos];
}
