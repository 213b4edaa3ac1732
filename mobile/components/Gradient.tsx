import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { brandColors } from '../lib/theme';

const GRADIENTS = {
  screen: {
    colors: brandColors.gradient,
    locations: [0, 0.3, 0.82],
    start: { x: 0.2, y: 0 },
    end: { x: 0.8, y: 1 },
  },
  header: {
    colors: brandColors.gradient,
    locations: [0, 0.35, 1],
    start: { x: 0.2, y: -0.2 },
    end: { x: 0.8, y: 1.3 },
  },
  tile: { colors: brandColors.tileGradient, start: { x: 0, y: 0 }, end: { x: 1, y: 1 } },
} as const;

interface GradientProps extends ViewProps {
  variant: keyof typeof GRADIENTS;
}

export function Gradient({ variant, ...viewProps }: GradientProps): ReactNode {
  return <LinearGradient {...GRADIENTS[variant]} {...viewProps} />;
}
