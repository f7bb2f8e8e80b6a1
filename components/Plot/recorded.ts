'worklet';

import { type SkCanvas, Skia, type SkPicture } from '@shopify/react-native-skia';

export type Painting = (canvas: SkCanvas) => void;

export function recorded(paint: Painting): SkPicture {
  const recorder = Skia.PictureRecorder();
  paint(recorder.beginRecording());
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}
