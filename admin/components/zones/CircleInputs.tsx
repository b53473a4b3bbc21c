import { TextInput } from "@mantine/core";
import { type ReactNode, useState } from "react";
import { z } from "zod";

import type { ZoneGeometry } from "@shared/schemas/zones";

import { parseCoordinateInput } from "../../lib/coordinateInput";
import { parseNumberInput } from "../../lib/numberInput";
import { buildCircle } from "../../lib/zoneShape";
import { useField } from "../form/useField";

const MIN_RADIUS_METRES = 10;
const MAX_RADIUS_METRES = 5000;
const radiusSchema = z.number().min(MIN_RADIUS_METRES).max(MAX_RADIUS_METRES);

const CENTRE_ERROR =
  "Enter the latitude and then the longitude, such as 51.5074, -0.1278. A shortened link does not contain them.";
const RADIUS_ERROR = `Enter a number from ${MIN_RADIUS_METRES} to ${MAX_RADIUS_METRES}`;

function parseRadius(text: string): number | undefined {
  return radiusSchema.safeParse(parseNumberInput(text)).data;
}

/** Sets the form's shape to a circle, or to `storedPolygon` while no centre is entered. */
export function CircleInputs({ storedPolygon }: { storedPolygon: ZoneGeometry | null }): ReactNode {
  const { ref, onChange, error } = useField<ZoneGeometry | null>("polygon");
  const [input, setInput] = useState({ centre: "", radius: "50" });

  function changeInput(nextInput: typeof input): void {
    setInput(nextInput);
    const centre = parseCoordinateInput(nextInput.centre);
    const radiusMetres = parseRadius(nextInput.radius);
    if (centre && radiusMetres) onChange(buildCircle(centre, radiusMetres));
    else onChange(nextInput.centre.trim() === "" ? storedPolygon : null);
  }

  return (
    <>
      <TextInput
        ref={ref}
        size="md"
        label={storedPolygon ? "New centre (optional)" : "Centre"}
        description="Right-click the spot on a map site, then paste its coordinates or its link."
        autoComplete="off"
        spellCheck={false}
        error={error && !parseCoordinateInput(input.centre) && CENTRE_ERROR}
        value={input.centre}
        onChange={(event) => changeInput({ ...input, centre: event.target.value })}
      />
      <TextInput
        size="md"
        label="Radius (metres)"
        inputMode="decimal"
        autoComplete="off"
        error={error && !parseRadius(input.radius) && RADIUS_ERROR}
        value={input.radius}
        onChange={(event) => changeInput({ ...input, radius: event.target.value })}
      />
    </>
  );
}
