import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { ILLUSTRATION_COLORS } from '@/constants/theme';

const { citron, cream, darkGreen, darkPlum, lavender, lilac, mint, peach, plum, terracotta } =
  ILLUSTRATION_COLORS;

function SunAndCloud({ sunX, cloudX }: { sunX: number; cloudX: number }): ReactElement {
  return (
    <>
      <Circle cx={sunX} cy={48} r={11} fill={citron} />
      <Path d={`M${cloudX} 56a6 6 0 0 1 3-11a9 9 0 0 1 17-2a7 7 0 0 1 5 13Z`} fill={cream} />
    </>
  );
}

function Birds(): ReactElement {
  return <Path d="M138 46q5-5 9 1q4-6 9-1M40 56q4-4 7 1q3-5 7-1" />;
}

function Star({ x, y, scale }: { x: number; y: number; scale: number }): ReactElement {
  return (
    <Path
      d="M0 -1Q0 0 1 0Q0 0 0 1Q0 0 -1 0Q0 0 0 -1Z"
      transform={`translate(${x} ${y}) scale(${scale})`}
      fill={citron}
    />
  );
}

function MoonAndStars(): ReactElement {
  return (
    <G stroke="none">
      <Path d="M150 36a13 13 0 1 1-11 21a12 12 0 0 0 11-21Z" fill={cream} />
      <Star x={44} y={46} scale={7} />
      <Star x={68} y={38} scale={4} />
      <Star x={38} y={100} scale={4} />
      <Star x={160} y={104} scale={5} />
    </G>
  );
}

const SCENES = {
  dawn: { skyColor: lilac, hillColor: plum, details: <SunAndCloud sunX={49} cloudX={134} /> },
  noon: { skyColor: mint, hillColor: darkGreen, details: <SunAndCloud sunX={151} cloudX={38} /> },
  sunset: { skyColor: peach, hillColor: terracotta, details: <Birds /> },
  night: { skyColor: darkPlum, hillColor: lavender, details: <MoonAndStars /> },
};

/** The sky and hill behind a stamp's plant. */
export function Landscape({ scene }: { scene: keyof typeof SCENES }): ReactElement {
  const { skyColor, hillColor, details } = SCENES[scene];

  return (
    <>
      <Path d="M24 24H176V176H24Z" fill={skyColor} />
      {details}
      <Path d="M24 160Q100 120 176 160V176H24Z" fill={hillColor} />
    </>
  );
}
