import type { RecognisedLine } from "@/services/camera";
import { isMistypedPlate } from "@shared/rules/nearMatch";
import { foldPlate } from "@shared/rules/plate";

import { type CachedCheckDependencies, checkCachedVehicle } from "./cachedCheck";
import { findNearestPlates, rankPlateCandidates } from "./plateCandidates";
import type { VehicleCheck } from "./vehicleCheck";

/** A plate is still in view until it has been absent from this many frames. */
const REMEMBERED_FRAME_COUNT = 3;

export interface ScanContext {
  region: string;
  /** Null accepts a record of any of the user's zones. */
  zoneId: string | null;
}

export interface FrameResult {
  /** The check of a plate whose read counts from this frame on. */
  check: VehicleCheck | null;
  /** Repeated text that may be a personalised plate, or a sign. Only the user can tell. */
  uncertainPlate: string | null;
  hasPlate: boolean;
}

interface PlateReader {
  readFrame: (lines: RecognisedLine[], context: ScanContext) => Promise<FrameResult>;
}

/**
 * Turns consecutive frames into one read for each vehicle that comes into view. A read counts when
 * it matches a valid record exactly, or repeats on a second frame.
 */
export function createPlateReader(dependencies: CachedCheckDependencies): PlateReader {
  let recentFrames: string[][] = [];
  let countedPlates: string[] = [];

  function isMisreadOfCountedPlate(plate: string): boolean {
    return countedPlates.some((counted) => isMistypedPlate(foldPlate(plate), foldPlate(counted)));
  }

  return {
    readFrame: async (lines, { region, zoneId }) => {
      const nearestPlates = findNearestPlates(lines, region);
      const hasPlate = nearestPlates.length > 0;
      const plates = hasPlate ? nearestPlates : rankPlateCandidates(lines, region).slice(0, 1);
      const earlierPlates = recentFrames.flat();
      recentFrames = [plates, ...recentFrames].slice(0, REMEMBERED_FRAME_COUNT);
      countedPlates = countedPlates.filter((plate) => earlierPlates.includes(plate));

      let uncertainPlate = null;
      for (const plate of plates.filter((candidate) => !countedPlates.includes(candidate))) {
        const check = await checkCachedVehicle(dependencies, { plate, zoneId });
        const isRepeated = earlierPlates.includes(plate) && !isMisreadOfCountedPlate(plate);
        if (check.verdict === "authorised" || (isRepeated && hasPlate)) {
          countedPlates.push(plate);
          return { check, uncertainPlate: null, hasPlate: true };
        }
        if (isRepeated) uncertainPlate = plate;
      }
      return { check: null, uncertainPlate, hasPlate };
    },
  };
}
