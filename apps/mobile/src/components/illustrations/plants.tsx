import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { ILLUSTRATION_COLORS } from '@/constants/theme';

import { Leaf } from './leaf';
import { Petals } from './petals';

const { amber, brown, citron, coral, cream, green, pink } = ILLUSTRATION_COLORS;

export function Sprout(): ReactElement {
  return (
    <>
      <Path d="M100 152C99 136 99 122 101 108" />
      <Leaf x={100} y={118} angle={-150} length={42} />
      <Leaf x={101} y={108} angle={-38} length={48} color={citron} />
    </>
  );
}

export function Clover(): ReactElement {
  return (
    <>
      <Path d="M100 90C104 116 104 134 98 152" />
      {[45, 135, 225, 315].map((angle) => (
        <G key={angle} transform={`translate(100 90) rotate(${angle})`}>
          <Path d="M0 0C-26-14-18-40 0-28C18-40 26-14 0 0Z" fill={green} />
          <Path d="M0 0V-16" />
        </G>
      ))}
    </>
  );
}

export function Mushrooms(): ReactElement {
  return (
    <G fill={cream}>
      <Path d="M86 104L82 148Q96 156 110 148L106 104Z" />
      <Path d="M54 104C54 54 138 54 138 104Q96 116 54 104Z" fill={coral} />
      <Circle cx={78} cy={92} r={6} />
      <Circle cx={100} cy={80} r={6} />
      <Circle cx={118} cy={96} r={5} />
      <Path d="M130 138L129 154H141L140 138Z" />
      <Path d="M120 138C120 118 150 118 150 138Q135 143 120 138Z" fill={amber} />
    </G>
  );
}

export function Cactus(): ReactElement {
  return (
    <>
      <G fill={green}>
        <Path d="M88 128H78Q64 128 64 112V98a8 8 0 0 1 16 0V112H88" />
        <Path d="M112 118H122Q136 118 136 102V88a8 8 0 0 0-16 0V102H112" />
        <Path d="M85 152V78a15 15 0 0 1 30 0V152Z" />
      </G>
      <Path d="M95 86V100M105 108V122M95 130V142" />
      <Petals x={100} y={60} count={5} distance={7} rx={5} ry={6} color={pink} />
      <Circle cx={100} cy={60} r={3.5} fill={citron} />
    </>
  );
}

export function BlossomTree(): ReactElement {
  return (
    <G fill={cream}>
      <Path d="M92 104V140L86 152H114L108 140V104Z" fill={brown} />
      <Path
        d="M72 114a19 19 0 0 1-6-36a20 20 0 0 1 18-21a19 19 0 0 1 33 0a20 20 0 0 1 17 21a19 19 0 0 1-6 36a22 22 0 0 1-28 2a22 22 0 0 1-28-2Z"
        fill={pink}
      />
      <Circle cx={80} cy={94} r={4.5} />
      <Circle cx={98} cy={70} r={4.5} />
      <Circle cx={120} cy={92} r={4.5} />
      <Circle cx={101} cy={100} r={4.5} />
    </G>
  );
}
