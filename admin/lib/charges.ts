import { addNoteEndpoint } from "@shared/schemas/chargeNotes";
import { getPhotoEndpoint } from "@shared/schemas/chargePhotos";
import {
  cancelChargeEndpoint,
  type ChargeQuery,
  listChargesEndpoint,
} from "@shared/schemas/charges";
import { exportFilteredChargesEndpoint } from "@shared/schemas/console/charges";
import { decideDisputeEndpoint, getDisputePhotoEndpoint } from "@shared/schemas/disputes";
import { getCallerEndpoint } from "@shared/schemas/endpoint";

import { sendRequest } from "./api";
import { downloadFile } from "./download";

/** The endpoints that the console shares with the phone. */
export const chargeEndpoints = {
  list: getCallerEndpoint(listChargesEndpoint, "administrator"),
  addNote: getCallerEndpoint(addNoteEndpoint, "administrator"),
  cancel: getCallerEndpoint(cancelChargeEndpoint, "administrator"),
  decideDispute: getCallerEndpoint(decideDisputeEndpoint, "administrator"),
  getPhoto: getCallerEndpoint(getPhotoEndpoint, "administrator"),
  getDisputePhoto: getCallerEndpoint(getDisputePhotoEndpoint, "administrator"),
};

export function getChargePath(chargeId: string): string {
  return `/charges/${chargeId}`;
}

export async function downloadCharges(query: ChargeQuery): Promise<void> {
  const response = await sendRequest(exportFilteredChargesEndpoint, { query });
  downloadFile(`${query.condition ?? "all"}-charges.csv`, await response.blob());
}
