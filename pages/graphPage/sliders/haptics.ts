import { selectionAsync } from 'expo-haptics';

export function hapticTick(): void {
  void selectionAsync();
}
