import { recognizeText } from "expo-mlkit-ocr";

import type { TextRecogniser } from "@/services/camera";

export const deviceTextRecogniser: TextRecogniser = {
  recogniseLines: async (pictureUri) => {
    const { blocks } = await recognizeText(pictureUri);
    return blocks
      .flatMap((block) => block.lines)
      .map(({ text, boundingBox }) => ({ text, boundingBox }));
  },
};
