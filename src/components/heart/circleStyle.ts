import type { ViewStyle } from 'react-native';

import type { Point } from '@/drawing/heartAnatomy';

export function getCircleStyle({ x, y }: Point, diameter: number): ViewStyle {
  const radius = diameter / 2;
  return {
    position: 'absolute',
    left: x - radius,
    top: y - radius,
    width: diameter,
    height: diameter,
    borderRadius: radius,
  };
}
