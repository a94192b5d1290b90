import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { ILLUSTRATION_COLORS } from '@/constants/theme';

const { green } = ILLUSTRATION_COLORS;

interface LeafProps {
  x: number;
  y: number;
  /** Clockwise degrees from pointing right. */
  angle: number;
  length: number;
  color?: string;
}

export function Leaf({ x, y, angle, length, color = green }: LeafProps): ReactElement {
  const [nearX, farX, bulge] = [length * 0.2, length * 0.75, length * 0.4];
  const upperEdge = `C${nearX} ${-bulge} ${farX} ${-bulge} ${length} 0`;
  const lowerEdge = `C${farX} ${bulge} ${nearX} ${bulge} 0 0`;

  return (
    <G transform={`translate(${x} ${y}) rotate(${angle})`}>
      <Path d={`M0 0${upperEdge}${lowerEdge}Z`} fill={color} />
      <Path d={`M0 0H${length * 0.55}`} />
    </G>
  );
}
