import { NavigationContext } from '@react-navigation/native';
import { type ReactElement, use, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToastPlace } from '../../utils/screen/toastPlace';

interface Props {
  /** The width of controls that float at the right, which the toast keeps clear of. */
  clearRight?: number;
}

/** No event tells when a sheet or a change of page has moved the room. */
const FOLLOW_MS = 100;

/** Takes up as much of a page as the toast needs. The toast is drawn over it, and so covers no control. */
export default function ToastRoom({ clearRight = 0 }: Props): ReactElement | null {
  const height = useToastPlace((state) => state.height);
  const page = use(NavigationContext);
  const view = useRef<View>(null);

  useEffect(() => {
    if (height === 0) return;
    const follow = (): void =>
      view.current?.measureInWindow((_x, y, width) => {
        const { room } = useToastPlace.getState();
        const foot = Math.round(y + height);
        if (page?.isFocused() && width > 0 && (foot !== room?.foot || clearRight !== room.clearRight))
          useToastPlace.setState({ room: { foot, clearRight } });
      });
    follow();
    const following = setInterval(follow, FOLLOW_MS);
    return () => clearInterval(following);
  }, [clearRight, height, page]);

  return height > 0 ? <View ref={view} collapsable={false} style={[styles.room, { height }]} /> : null;
}

const styles = StyleSheet.create({
  room: { pointerEvents: 'none' },
});
