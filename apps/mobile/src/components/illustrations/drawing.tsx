import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import { ILLUSTRATION_COLORS } from '@/constants/theme';

/** The side length of every drawing's coordinate system. */
export const DRAWING_UNITS = 200;

interface DrawingProps {
  size: number;
  strokeWidth?: number;
  children: ReactNode;
}

/** A decorative square canvas. Shapes inherit a round ink outline and no fill. */
export function Drawing({ size, strokeWidth = 3, children }: DrawingProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${DRAWING_UNITS} ${DRAWING_UNITS}`}>
        <G
          fill="none"
          stroke={ILLUSTRATION_COLORS.ink}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {children}
        </G>
      </Svg>
    </View>
  );
}
