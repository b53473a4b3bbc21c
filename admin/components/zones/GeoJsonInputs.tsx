import { Textarea } from "@mantine/core";
import { type ReactNode, useState } from "react";
import { Upload } from "react-feather";

import {
  combineGeometries,
  GeoJsonError,
  parseFeatures,
  parseZoneGeometry,
} from "@shared/rules/geoJson";
import type { ZoneGeometry } from "@shared/schemas/zones";

import { useField } from "../form/useField";
import { GEOJSON_EXTENSIONS } from "../imports/fileFormats";
import { ChooseFileButton } from "../ui/ChooseFileButton";

function parseShape(text: string): ZoneGeometry {
  return combineGeometries(parseFeatures(text).map(({ geometry }) => parseZoneGeometry(geometry)));
}

/** Sets the form's shape to all features of a file or pasted text, or else to `storedPolygon`. */
export function GeoJsonInputs({
  storedPolygon,
}: {
  storedPolygon: ZoneGeometry | null;
}): ReactNode {
  const { ref, onChange, error } = useField<ZoneGeometry | null>("polygon");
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
    <>
      <Textarea
        ref={ref}
        size="md"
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
    </>
  );
}
