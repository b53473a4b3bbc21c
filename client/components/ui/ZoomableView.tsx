import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** `x` and `y` translate the centre of the content. */
type Zoom = Record<"scale" | "x" | "y", number>;

interface Size {
  width: number;
  height: number;
}

/** Keeps the content's edges outside the view. */
function clampZoom({ scale, x, y }: Zoom, { width, height }: Size): Zoom {
  "worklet";
  const maxX = (width * (scale - 1)) / 2;
  const maxY = (height * (scale - 1)) / 2;
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}

/** Changes to `target.scale` while the content at the view's point `target.x`, `target.y` stays. */
function scaleZoom(zoom: Zoom, target: Zoom, size: Size): Zoom {
  "worklet";
  const scale = clamp(target.scale, 1, MAX_SCALE);
  const ratio = scale / zoom.scale;
  const x = zoom.x * ratio + (target.x - size.width / 2) * (1 - ratio);
  const y = zoom.y * ratio + (target.y - size.height / 2) * (1 - ratio);
  return clampZoom({ scale, x, y }, size);
}

interface ZoomableViewProps {
  size: Size;
  /** The last value from `onZoomChange`. A parent that scrolls must not do so while it is true. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  children: ReactNode;
}

/** Zooms its content on a pinch or a double tap, and pans it while it is zoomed. */
export function ZoomableView({
  size,
  isZoomed,
  onZoomChange,
  children,
}: ZoomableViewProps): ReactNode {
  const zoom = useSharedValue<Zoom>({ scale: 1, x: 0, y: 0 });
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const scale = zoom.get().scale * scaleChange;
      zoom.set(scaleZoom(zoom.get(), { scale, x: focalX, y: focalY }, size));
    })
    .onEnd(() => scheduleOnRN(onZoomChange, zoom.get().scale > 1));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(clampZoom({ scale, x: x + changeX, y: y + changeY }, size));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      const scale = isZoomed ? 1 : DOUBLE_TAP_SCALE;
      zoom.set(withTiming(scaleZoom(zoom.get(), { scale, x, y }, size)));
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)} touchAction="pan-x">
      <View collapsable={false} style={[styles.frame, size]}>
        <Animated.View style={[size, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { overflow: "hidden" } });
