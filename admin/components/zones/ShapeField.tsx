import { SegmentedControl, Stack, Text } from "@mantine/core";
import { type ReactNode, useState } from "react";
import { useFormContext, useWatch } from "react-hook-form";

import { describeShape } from "@shared/format/zoneShape";
import type { ZoneGeometry } from "@shared/schemas/zones";

import { CircleInputs } from "./CircleInputs";
import { GeoJsonInputs } from "./GeoJsonInputs";
import { ZoneShape } from "./ZoneShape";

const SOURCE_OPTIONS = [
  { value: "circle", label: "Centre and radius" },
  { value: "geoJson", label: "GeoJSON" },
];

interface ShapeValues {
  polygon: ZoneGeometry | null;
}

/** Takes a zone's shape from a centre and a radius, or from GeoJSON, and draws it. */
export function ShapeField(): ReactNode {
  const { setValue } = useFormContext<ShapeValues>();
  const polygon = useWatch<ShapeValues, "polygon">({ name: "polygon" });
  const [storedPolygon] = useState(polygon ?? null);
  const [source, setSource] = useState("circle");
  const Inputs = source === "circle" ? CircleInputs : GeoJsonInputs;

  function changeSource(nextSource: string): void {
    setSource(nextSource);
    setValue("polygon", storedPolygon, { shouldDirty: true });
  }

  return (
    <Stack gap="sm">
      <SegmentedControl
        aria-label="Source of the shape"
        data={SOURCE_OPTIONS}
        value={source}
        onChange={changeSource}
      />
      <Inputs storedPolygon={storedPolygon} />
      {polygon && (
        <div>
          <ZoneShape polygon={polygon} width="100%" height={160} />
          <Text size="sm" c="dimmed" mt={6}>
            {describeShape(polygon)}
          </Text>
        </div>
      )}
    </Stack>
  );
}
