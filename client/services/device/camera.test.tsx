import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { CameraView } from "expo-camera";
import { recognizeText } from "expo-mlkit-ocr";
import { createRef } from "react";

import type { CameraHandle } from "@/services/camera";

import { DeviceCameraView } from "./DeviceCameraView";
import { deviceTextRecogniser } from "./textRecogniser";

const mockDeleteFile = jest.fn();
const mockTakePicture = jest.fn(async () => ({ uri: "file:///cache/original.jpg" }));
const mockImage = {
  width: 4000,
  height: 3000,
  saveAsync: async () => ({ uri: "file:///cache/resized.jpg" }),
  release: jest.fn(),
};
const mockContext = {
  resize: jest.fn().mockReturnThis(),
  renderAsync: async () => mockImage,
  release: jest.fn(),
};

jest.mock("expo-mlkit-ocr", () => ({ recognizeText: jest.fn() }));
jest.mock("expo-file-system", () => ({
  File: jest.fn((uri) => ({ delete: () => mockDeleteFile(uri) })),
}));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("expo-camera", () => {
  const { useImperativeHandle } = jest.requireActual("react");
  const { View } = jest.requireActual("react-native");
  return {
    CameraView: ({ ref }: { ref: unknown }) => {
      useImperativeHandle(ref, () => ({ takePictureAsync: mockTakePicture }));
      return <View aria-label="Camera preview" />;
    },
  };
});

function renderCamera({ isScanning = false } = {}) {
  const ref = createRef<CameraHandle>();
  const onError = jest.fn();
  render(
    <DeviceCameraView
      ref={ref}
      isTorchOn={false}
      isScanning={isScanning}
      onReady={jest.fn()}
      onError={onError}
    />,
  );
  return { camera: ref.current, onError };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

describe("DeviceCameraView", () => {
  it.each([
    { width: 4000, height: 3000, expectedWidth: 1600 },
    { width: 3000, height: 4000, expectedWidth: 1200 },
    { width: 640, height: 480, expectedWidth: 640 },
  ])(
    "makes a $width×$height picture $expectedWidth pixels wide",
    async ({ expectedWidth, ...size }) => {
      Object.assign(mockImage, size);

      await renderCamera().camera?.takePicture();

      expect(mockContext.resize).toHaveBeenCalledWith({ width: expectedWidth });
    },
  );

  it("replaces the full-size file with the resized one", async () => {
    const pictureUri = await renderCamera().camera?.takePicture();

    expect(pictureUri).toBe("file:///cache/resized.jpg");
    expect(mockDeleteFile.mock.calls).toEqual([["file:///cache/original.jpg"]]);
  });

  it("orients pictures by how the phone is held, despite a rotation lock", () => {
    renderCamera();

    expect(screen.UNSAFE_getByType(CameraView).props).toMatchObject({
      responsiveOrientationWhenOrientationLocked: true,
    });
  });

  it("scans without a shutter sound or animation", async () => {
    await renderCamera({ isScanning: true }).camera?.takePicture();

    expect(mockTakePicture).toHaveBeenCalledWith({ shutterSound: false });
    expect(screen.UNSAFE_getByType(CameraView).props.animateShutter).toBe(false);
  });

  it("reports a camera that does not become ready", () => {
    const { onError } = renderCamera();

    act(() => jest.advanceTimersByTime(6000));

    expect(onError).toHaveBeenCalledTimes(1);
  });

  it("reports no timeout for a camera that became ready", () => {
    const { onError } = renderCamera();

    fireEvent(screen.getByLabelText("Camera preview"), "cameraReady");
    act(() => jest.advanceTimersByTime(6000));

    expect(onError).not.toHaveBeenCalled();
  });

  it("reports a camera that cannot start", () => {
    const { onError } = renderCamera();

    fireEvent(screen.getByLabelText("Camera preview"), "mountError", { message: "In use" });

    expect(onError).toHaveBeenCalledWith(new Error("In use"));
  });
});

describe("deviceTextRecogniser", () => {
  it("returns the lines of every block", async () => {
    const boundingBox = { x: 10, y: 20, width: 300, height: 60 };
    const lines = ["YE19 KPD", "FORD"].map((text) => ({ text, boundingBox }));
    const blocks = lines.map((line) => ({ ...line, lines: [{ ...line, elements: [] }] }));
    jest.mocked(recognizeText).mockResolvedValue({ text: "YE19 KPD\nFORD", blocks });

    expect(await deviceTextRecogniser.recogniseLines("file:///cache/plate.jpg")).toEqual(lines);
  });
});
