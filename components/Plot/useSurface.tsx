import { Canvas, Picture, Skia, type SkPicture } from '@shopify/react-native-skia';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { makeMutable } from 'react-native-reanimated';

export interface Surface {
  view: ReactElement;
  /** A worklet that shows a picture. */
  present: (picture: SkPicture) => void;
}

function blankPicture(): SkPicture {
  const recorder = Skia.PictureRecorder();
  recorder.beginRecording();
  return recorder.finishRecordingAsPicture();
}

export function useSurface(): Surface {
  return useMemo(() => {
    const shown = makeMutable(blankPicture());
    return {
      view: (
        <Canvas style={StyleSheet.absoluteFill}>
          <Picture picture={shown} />
        </Canvas>
      ),
      present: (picture) => {
        'worklet';
        shown.set(picture);
      },
    };
  }, []);
}
