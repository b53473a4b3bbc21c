import { Stack, Text, Textarea } from "@mantine/core";
import { type ReactNode, useState } from "react";
import { Upload } from "react-feather";

import { joinDetails } from "@shared/format/text";
import {
  combineGeometries,
  GeoJsonError,
  parseFeatures,
  parseZoneGeometry,
} from "@shared/rules/geoJson";
import type { ZoneGeometry } from "@shared/schemas/zones";

import { ZoneShape } from "./ZoneShape";
import { describeShapeCentre, describeShapeSize } from "../../lib/zoneShape";
import { useField } from "../form/useField";
import { GEOJSON_EXTENSIONS } from "../imports/fileFormats";
import { ChooseFileButton } from "../ui/ChooseFileButton";

function parseShape(text: string): ZoneGeometry {
  return combineGeometries(parseFeatures(text).map(({ geometry }) => parseZoneGeometry(geometry)));
}

/** Takes a zone's shape from a GeoJSON file or pasted text. All its features become one shape. */
export function ShapeField(): ReactNode {
  const { value: polygon, onChange, error, ...field } = useField<ZoneGeometry | null>("polygon");
  const [storedPolygon] = useState(polygon ?? null);
  const [text, setText] = useState("");
  const [parseError, setParseError] = useState<string>();

  function changeText(nextText: string): void {
    setText(nextText);
    try {
      onChange(nextText.trim() === "" ? storedPolygon : parseShape(nextText));
      setParseError(undefined);
    } catch (caughtError) {
      if (!(caughtError instanceof GeoJsonError)) throw caughtError;
      onChange(null);
      setParseError(caughtError.message);
    }
  }

  return (
    <Stack gap="xs">
      {polygon && (
        <div>
          <ZoneShape polygon={polygon} width="100%" height={180} />
          <Text size="sm" c="dimmed" mt={6}>
            {joinDetails(describeShapeSize(polygon), describeShapeCentre(polygon))}
          </Text>
        </div>
      )}
      <Textarea
        {...field}
        label={storedPolygon ? "New shape (optional)" : "Shape"}
        description="Paste GeoJSON in longitude and latitude, or choose a file."
        rows={2}
        spellCheck={false}
        error={parseError ?? error}
        value={text}
        onChange={(event) => changeText(event.target.value)}
      />
      <ChooseFileButton
        extensions={GEOJSON_EXTENSIONS}
        variant="default"
        size="sm"
        mr="auto"
        leftSection={<Upload size={16} aria-hidden />}
        onChoose={(file) => void file.text().then(changeText)}
      >
        Choose a GeoJSON file
      </ChooseFileButton>
    </Stack>
  );
}
