import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { ILLUSTRATION_COLORS } from '@/constants/theme';

import { Leaf } from './leaf';
import { Petals } from './petals';

const { amber, brown, citron, coral, cream, green, lavender, pink, white } = ILLUSTRATION_COLORS;

const STEM_PATH = 'M100 152V100';

export function Tulip(): ReactElement {
  return (
    <>
      <Path d={STEM_PATH} />
      <Leaf x={100} y={150} angle={-128} length={46} />
      <Leaf x={100} y={150} angle={-54} length={42} />
      <Path d="M86 72Q90 58 100 52Q110 58 114 72V92H86Z" fill={pink} />
      <Path d="M123 60C128 88 118 104 100 104C84 96 100 68 123 60Z" fill={coral} />
      <Path d="M77 60C72 88 82 104 100 104C116 96 100 68 77 60Z" fill={coral} />
    </>
  );
}

export function Daisy(): ReactElement {
  return (
    <>
      <Path d={STEM_PATH} />
      <Leaf x={100} y={146} angle={-30} length={34} />
      <Leaf x={100} y={148} angle={-152} length={30} />
      <Petals x={100} y={88} count={9} distance={21} rx={8} ry={14} color={white} />
      <Circle cx={100} cy={88} r={12} fill={amber} />
    </>
  );
}

function LavenderStalk({ angle, height }: { angle: number; height: number }): ReactElement {
  return (
    <G transform={`translate(100 152) rotate(${angle}) translate(0 ${-height})`} fill={lavender}>
      <Path d={`M0 0V${height}`} />
      <Ellipse cy={-4} rx={5} ry={8} />
      {[8, 20, 32].map((y) => (
        <G key={y}>
          <Ellipse rx={5} ry={8} transform={`translate(-6 ${y}) rotate(-35)`} />
          <Ellipse rx={5} ry={8} transform={`translate(6 ${y}) rotate(35)`} />
        </G>
      ))}
    </G>
  );
}

export function Lavender(): ReactElement {
  return (
    <>
      <LavenderStalk angle={-27} height={76} />
      <LavenderStalk angle={27} height={76} />
      <LavenderStalk angle={0} height={94} />
      <Leaf x={100} y={152} angle={-160} length={32} />
      <Leaf x={100} y={152} angle={-20} length={32} />
    </>
  );
}

function Bell({ x, y }: { x: number; y: number }): ReactElement {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle cy={26} r={4} fill={citron} />
      <Path
        d="M0 0C-12 0-11 14-16 22Q-10 26-5 21Q0 27 5 21Q10 26 16 22C11 14 12 0 0 0Z"
        fill={cream}
      />
    </G>
  );
}

export function Bellflower(): ReactElement {
  return (
    <>
      <Path
        d="M78 152C70 100 78 56 104 56Q122 56 122 72M77 106Q88 90 100 102"
        stroke={green}
        strokeWidth={4}
      />
      <Leaf x={78} y={152} angle={-122} length={48} />
      <Leaf x={78} y={152} angle={-12} length={36} />
      <Bell x={122} y={70} />
      <Bell x={100} y={102} />
    </>
  );
}

export function Sunflower(): ReactElement {
  return (
    <>
      <Path d={STEM_PATH} />
      <Leaf x={100} y={146} angle={-26} length={42} />
      <Leaf x={100} y={146} angle={-154} length={42} />
      <Petals x={100} y={86} count={12} distance={26} rx={7.5} ry={13} color={amber} />
      <Circle cx={100} cy={86} r={19} fill={brown} />
      <Path d="M90 84q3-4 6 0M104 84q3-4 6 0M95 92q5 5 10 0" />
    </>
  );
}
