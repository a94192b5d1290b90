import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

// Google's brand colors, which no theme changes.
const SEGMENTS = [
  { color: '#EA4335', path: 'M18.3 5.6A9 9 0 0 0 4 7.9' },
  { color: '#FBBC05', path: 'M4 7.9A9 9 0 0 0 4 16.1' },
  { color: '#34A853', path: 'M4 16.1A9 9 0 0 0 17.9 18.8' },
  { color: '#4285F4', path: 'M17.9 18.8A9 9 0 0 0 20.8 12.1H12' },
];

export function GoogleLogo(): ReactElement {
  return (
    <Svg width={20} height={20} viewBox="0 0 24 24">
      {SEGMENTS.map(({ color, path }) => (
        <Path key={color} d={path} fill="none" stroke={color} strokeWidth={4.2} />
      ))}
    </Svg>
  );
}
