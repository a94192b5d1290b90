import type { ReactElement } from 'react';
import { Ellipse, G } from 'react-native-svg';

interface PetalsProps {
  x: number;
  y: number;
  count: number;
  /** From the flower's center to each petal's center. */
  distance: number;
  rx: number;
  ry: number;
  color: string;
}

export function Petals({ x, y, count, distance, rx, ry, color }: PetalsProps): ReactElement {
  return (
    <G transform={`translate(${x} ${y})`} fill={color}>
      {Array.from({ length: count }, (_, index) => (
        <Ellipse
          key={index}
          cy={-distance}
          rx={rx}
          ry={ry}
          transform={`rotate(${(360 * index) / count})`}
        />
      ))}
    </G>
  );
}
