import { Canvas, Picture } from '@shopify/react-native-skia';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { makeMutable } from 'react-native-reanimated';

import { type Painting, recorded } from './recorded';

export interface Surface {
  view: ReactElement;
  /** A worklet that shows a painting. */
  present: (paint: Painting) => void;
}

export function paintUnseen(paint: Painting): void {
  'worklet';
  recorded(paint).dispose();
}

export function useSurface(): Surface {
  return useMemo(() => {
    const shown = makeMutable(recorded(() => {}));
    return {
      view: (
        <Canvas style={StyleSheet.absoluteFill}>
          <Picture picture={shown} />
        </Canvas>
      ),
      present: (paint) => {
        'worklet';
        shown.set(recorded(paint));
      },
    };
  }, []);
}
