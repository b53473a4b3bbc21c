import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createRef } from "react";

import { MarkerSymbol } from "@/components/map/MarkerSymbol";
import { PALETTES } from "@/constants/theme";
import { ColourSchemeContext } from "@/context/ColourSchemeContext";
import type { MapHandle, MapMarker, MapViewProps } from "@/services/map";
import type { Bounds } from "@shared/rules/geometry";
import type { ZoneGeometry } from "@shared/schemas/zones";

import { DeviceMapView } from "./DeviceMapView";

const mockAnimateToRegion = jest.fn();

jest.mock("react-native-maps", () => {
  const { useImperativeHandle } = jest.requireActual("react");
  const { View } = jest.requireActual("react-native");
  return {
    __esModule: true,
    default: function MapView({ ref, ...mapProps }: { ref: unknown }) {
      useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
      return <View testID="map" {...mapProps} />;
    },
    Marker: (markerProps: { identifier?: string }) => (
      <View testID={markerProps.identifier} {...markerProps} />
    ),
    Polygon: (polygonProps: object) => <View testID="polygon" {...polygonProps} />,
  };
});

const STALE_AGENT: MapMarker = {
  id: "agent-1",
  position: { lat: 51, lng: -2 },
  tone: "foregroundMuted",
  shape: "badge",
  label: "PN",
  accessibilityLabel: "Priya Nair",
};

function buildRing(lng: number, lat: number): [number, number][] {
  return [
    [lng, lat],
    [lng + 1, lat],
    [lng, lat + 1],
    [lng, lat],
  ];
}

function renderMap(mapProps: Partial<MapViewProps> = {}) {
  const ref = createRef<MapHandle>();
  render(
    <ColourSchemeContext value="dark">
      <DeviceMapView ref={ref} initialBounds={[-3, 50, -1, 52]} {...mapProps} />
    </ColourSchemeContext>,
  );
  return ref;
}

function renderZone(polygon: ZoneGeometry): void {
  renderMap({ zones: [{ id: "zone-1", name: "Market Square", polygon }] });
}

function emitMapEvent(eventName: string, event?: object): void {
  fireEvent(screen.getByTestId("map"), eventName, event);
}

it("draws the inner ring of a zone as a hole", () => {
  renderZone({ type: "Polygon", coordinates: [buildRing(-3, 50), buildRing(-2, 51)] });

  const { coordinates, holes } = screen.getByTestId("polygon").props;
  expect(coordinates[0]).toEqual({ longitude: -3, latitude: 50 });
  expect(holes[0][0]).toEqual({ longitude: -2, latitude: 51 });
});

it("draws each part of a MultiPolygon", () => {
  renderZone({ type: "MultiPolygon", coordinates: [[buildRing(-3, 50)], [buildRing(0, 50)]] });

  expect(screen.getAllByTestId("polygon")).toHaveLength(2);
});

it("draws a grey marker as a view, because a pin would be red on Android", () => {
  renderMap({ markers: [STALE_AGENT] });

  const [circle] = screen.UNSAFE_getByType(MarkerSymbol).children;
  expect(circle).toHaveProperty("props.style.1.backgroundColor", PALETTES.dark.foregroundMuted);
});

it("draws the user's position below a badge", () => {
  renderMap({ markers: [{ ...STALE_AGENT, id: "self", shape: "self" }, STALE_AGENT] });

  expect(screen.getByTestId("self").props.zIndex).toBeLessThan(
    screen.getByTestId(STALE_AGENT.id).props.zIndex,
  );
});

it("reports the id of a pressed marker", () => {
  const onMarkerPress = jest.fn();
  renderMap({ markers: [STALE_AGENT], onMarkerPress });

  fireEvent.press(screen.getByText("PN"));

  expect(onMarkerPress).toHaveBeenCalledWith("agent-1");
});

it("uses the app's colour scheme instead of the system's", () => {
  renderMap();

  expect(screen.getByTestId("map")).toHaveProp("userInterfaceStyle", "dark");
});

it("fits a single point at street level", () => {
  const ref = renderMap();
  emitMapEvent("mapReady");

  ref.current?.fitBounds([-2.5, 51.5, -2.5, 51.5]);

  expect(mockAnimateToRegion.mock.lastCall[0]).toMatchObject({
    longitude: -2.5,
    longitudeDelta: 0.0022,
  });
});

it("applies a fit that was requested before the map was ready", () => {
  const ref = renderMap();
  act(() => ref.current?.fitBounds([10, 40, 12, 42]));

  emitMapEvent("mapReady");

  expect(mockAnimateToRegion.mock.lastCall[0]).toMatchObject({ longitude: 11, latitude: 41 });
});

it("keeps its position when Android repeats the ready event", () => {
  renderMap();
  emitMapEvent("mapReady");
  mockAnimateToRegion.mockClear();

  emitMapEvent("mapReady");

  expect(mockAnimateToRegion).not.toHaveBeenCalled();
});

it("reports the bounds and zoom level after a pan", () => {
  const onViewportChange = jest.fn();
  renderMap({ onViewportChange });
  emitMapEvent("layout", { nativeEvent: { layout: { width: 512 } } });

  emitMapEvent("regionChangeComplete", {
    longitude: 0,
    latitude: 50,
    longitudeDelta: 90,
    latitudeDelta: 20,
  });

  expect(onViewportChange).toHaveBeenCalledWith({ bounds: [-45, 40, 45, 60], zoom: 3 });
});

describe("without a region event from the platform", () => {
  /** With the fit's margin this is 1/4096 of the world high, which is 256 points at zoom 12. */
  const NORTHWARD_ROUTE_BOUNDS: Bounds = [0, 0, 0, 360 / 4096 / 1.25];

  function renderReadyMap(mapProps: Partial<MapViewProps>) {
    const onViewportChange = jest.fn();
    const ref = renderMap({ onViewportChange, ...mapProps });
    emitMapEvent("layout", { nativeEvent: { layout: { width: 390, height: 256 } } });
    emitMapEvent("mapReady");
    return { ref, getZoom: (): number => onViewportChange.mock.lastCall[0].zoom };
  }

  it("reports the zoom level at which the initial bounds fit the map's height", () => {
    const { getZoom } = renderReadyMap({ initialBounds: NORTHWARD_ROUTE_BOUNDS });

    expect(getZoom()).toBeCloseTo(12);
  });

  it("excludes the insets from that height", () => {
    const insets = { top: 28, bottom: 100 };

    const { getZoom } = renderReadyMap({ initialBounds: NORTHWARD_ROUTE_BOUNDS, insets });

    expect(getZoom()).toBeCloseTo(11);
  });

  it("reports the zoom level of a later fit", () => {
    const { ref, getZoom } = renderReadyMap({ isInteractive: false });

    ref.current?.fitBounds(NORTHWARD_ROUTE_BOUNDS);

    expect(getZoom()).toBeCloseTo(12);
  });
});
