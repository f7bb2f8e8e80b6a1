import { useEffect } from 'react';

/** In a browser the Escape key stands for Android's back button. */
export function useBackButton(onBack: () => void): void {
  useEffect(() => {
    const listen = ({ key }: KeyboardEvent): void => void (key === 'Escape' && onBack());
    document.addEventListener('keyup', listen);
    return () => document.removeEventListener('keyup', listen);
  }, [onBack]);
}
