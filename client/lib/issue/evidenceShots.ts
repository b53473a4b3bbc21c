interface EvidenceShot {
  label: string;
  hint: string;
}

export const SUGGESTED_SHOTS: EvidenceShot[] = [
  { label: "Plate", hint: "Get close, so that the plate is easy to read" },
  { label: "Vehicle", hint: "Step back to show where it is parked" },
  { label: "Signage", hint: "Show the nearest sign or road marking" },
];

const FURTHER_SHOT: EvidenceShot = {
  label: "Add photo",
  hint: "Add anything else, such as the windscreen",
};

/** Returns what the photo at `photoIndex` should show. */
export function getEvidenceShot(photoIndex: number): EvidenceShot {
  return SUGGESTED_SHOTS[photoIndex] ?? FURTHER_SHOT;
}
