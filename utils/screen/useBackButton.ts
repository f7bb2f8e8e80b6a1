import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Takes Android's back button and edge swipe from the pages, for as long as the caller is mounted. */
export function useBackButton(onBack: () => void): void {
  useEffect(() => {
    const listening = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => listening.remove();
  }, [onBack]);
}
