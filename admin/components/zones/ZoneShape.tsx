import { Box } from "@mantine/core";
import type { ReactNode } from "react";

import type { ZoneGeometry } from "@shared/schemas/zones";

import { projectShape } from "../../lib/zoneShape";

interface ZoneShapeProps {
  polygon: ZoneGeometry;
  width: number | string;
  height: number;
}

export function ZoneShape({ polygon, width, height }: ZoneShapeProps): ReactNode {
  const { path, viewBox } = projectShape(polygon);
  return (
    <Box w={width} h={height} p={height / 8} bdrs="md" bg="var(--surface-raised)" flex="none">
      <svg viewBox={viewBox} width="100%" height="100%" overflow="visible" aria-hidden>
        <path
          d={path}
          fill="var(--primary)"
          fillOpacity={0.2}
          fillRule="evenodd"
          stroke="var(--primary)"
          strokeWidth={1.5}
          strokeLinejoin="round"
          vectorEffect="non-scaling-stroke"
        />
      </svg>
    </Box>
  );
}
