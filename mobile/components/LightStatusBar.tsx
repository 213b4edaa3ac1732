import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

/** Turns the status bar white while its screen, which starts with a photo or the gradient, is on top. */
export function LightStatusBar(): ReactNode {
  const isFocused = useIsFocused();
  return isFocused && <StatusBar style="light" />;
}
