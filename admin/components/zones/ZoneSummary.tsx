import { Group } from "@mantine/core";
import { memo, type ReactNode } from "react";

import { describeShapeSize } from "@shared/format/zoneShape";
import type { Zone } from "@shared/schemas/zones";

import { ZoneShape } from "./ZoneShape";
import { DetailText } from "../ui/DetailText";

/** Memoised, because a table renders again on each keystroke and a shape can have many points. */
export const ZoneSummary = memo(function ZoneSummary({
  name,
  polygon,
}: Pick<Zone, "name" | "polygon">): ReactNode {
  return (
    <Group wrap="nowrap">
      <ZoneShape polygon={polygon} width={80} height={60} />
      <DetailText title={name} detail={describeShapeSize(polygon)} />
    </Group>
  );
});
