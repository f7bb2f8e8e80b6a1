import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { HURRY_MS, HURRY_REACH, shieldPlace, useLastTap } from '../../utils/screen/lastTap';

/**
 * An unseen patch over the last tap, so that a second one reaches no button, slider, field or canvas.
 * Each window has one, as its last child: the app, and a dialog.
 */
export default function TapShield(): ReactElement | null {
  const place = useLastTap((state) => state.shielded);
  useEffect(() => {
    if (!place) return;
    const lowering = setTimeout(shieldPlace, HURRY_MS, null);
    return () => clearTimeout(lowering);
  }, [place]);
  if (!place) return null;
  return (
    <View style={styles.window}>
      <View testID="tap-shield" style={[styles.patch, { left: place.x, top: place.y }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  window: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'box-none' },
  patch: {
    position: 'absolute',
    width: 2 * HURRY_REACH,
    height: 2 * HURRY_REACH,
    margin: -HURRY_REACH,
    // On Android, gestures pass through a view that is wholly transparent.
    backgroundColor: '#ffffff01',
  },
});
