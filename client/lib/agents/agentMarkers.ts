import { sortBy } from "es-toolkit";

import type { Tone } from "@/constants/theme";
import { clusterMarkers, type MarkerCluster } from "@/lib/map/markerClusters";
import { MARKER_DIAMETERS } from "@/lib/map/markerLayout";
import { type MapMarker, TILE_SIZE_POINTS } from "@/services/map";
import { getInitials } from "@shared/format/text";
import { formatAge } from "@shared/format/time";
import { type Bounds, getCoordinates } from "@shared/rules/geometry";
import type { LiveAgent } from "@shared/schemas/agents";

import { countStaleAgents, formatDutyCounts, getAgentTone } from "./agentStatus";

/** In a longer row a marker would no longer touch its agent's position. */
const MAX_ADJACENT_MARKER_COUNT = 2;

export interface AgentMarker extends MapMarker {
  agents: LiveAgent[];
  /** The bounds whose fitting separates `agents`, or null if no fit can separate them. */
  splitBounds: Bounds | null;
}

function buildSingleMarker(agent: LiveAgent, nowMs: number): AgentMarker | null {
  const position = getCoordinates(agent);
  if (!position || !agent.at) return null;
  const statusText = agent.breakStartedAt
    ? "on a break"
    : `last seen ${formatAge(agent.at, nowMs)}`;
  return {
    id: agent.agentId,
    position,
    shape: "badge",
    tone: agent.breakStartedAt ? "foregroundMuted" : getAgentTone(agent.at, nowMs),
    label: getInitials(agent.name),
    accessibilityLabel: `${agent.name}, ${statusText}`,
    agents: [agent],
    splitBounds: null,
  };
}

function getGroupTone(agents: LiveAgent[], nowMs: number): Tone {
  const workingAgents = agents.filter((agent) => agent.breakStartedAt === null);
  const staleCount = countStaleAgents(workingAgents, nowMs);
  if (staleCount === workingAgents.length) return "foregroundMuted";
  return staleCount > 0 ? "warning" : "primary";
}

function buildGroupMarker(
  { leaves, centre, splitBounds }: MarkerCluster<AgentMarker>,
  nowMs: number,
): AgentMarker {
  const agents = leaves.flatMap((marker) => marker.agents);
  return {
    id: `group:${agents[0]?.agentId}`,
    position: centre,
    shape: "badge",
    tone: getGroupTone(agents, nowMs),
    label: String(agents.length),
    accessibilityLabel: `Group of ${formatDutyCounts(agents, nowMs)}`,
    agents,
    splitBounds,
  };
}

/** Moves the markers of a cluster east or west, so that they are one diameter apart at `zoom`. */
function separateMarkers(
  { leaves, centre }: MarkerCluster<AgentMarker>,
  zoom: number,
): AgentMarker[] {
  const spacingDegrees = (360 * MARKER_DIAMETERS.badge) / (TILE_SIZE_POINTS * 2 ** zoom);
  const westLng = centre.lng - (spacingDegrees * (leaves.length - 1)) / 2;
  return sortBy(leaves, [({ position }) => position.lng]).map((marker, index) => ({
    ...marker,
    position: { lat: marker.position.lat, lng: westLng + spacingDegrees * index },
  }));
}

/** Two agents who overlap at `zoom` are drawn side by side, and more share one marker. */
export function buildAgentMarkers(agents: LiveAgent[], zoom: number, nowMs: number): AgentMarker[] {
  const markers = agents.flatMap((agent) => buildSingleMarker(agent, nowMs) ?? []);
  return clusterMarkers(markers, zoom, MARKER_DIAMETERS.badge).flatMap((cluster) =>
    cluster.leaves.length > MAX_ADJACENT_MARKER_COUNT
      ? buildGroupMarker(cluster, nowMs)
      : separateMarkers(cluster, zoom),
  );
}
