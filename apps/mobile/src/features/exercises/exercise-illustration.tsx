import type { ExerciseType } from '@tendril/domain/records';
import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { Drawing } from '@/components/illustrations/drawing';
import { ILLUSTRATION_COLORS as COLORS } from '@/constants/theme';

const SIDE_LENGTH = 52;

function Cloud(): ReactElement {
  return (
    <>
      <Path
        d="M58 112C30 112 28 74 56 72C58 40 104 34 116 62C148 52 162 112 126 112Z"
        fill={COLORS.white}
      />
      <Path d="M50 134H146C168 134 172 110 160 104M72 156H122" />
    </>
  );
}

function Pebbles(): ReactElement {
  return (
    <>
      <Ellipse cx={100} cy={138} rx={58} ry={24} fill={COLORS.lavender} />
      <Ellipse cx={96} cy={96} rx={40} ry={19} fill={COLORS.cream} />
      <Ellipse cx={102} cy={61} rx={24} ry={16} fill={COLORS.green} />
    </>
  );
}

function Notebook(): ReactElement {
  return (
    <>
      <Rect x={44} y={40} width={96} height={122} rx={14} fill={COLORS.white} />
      <Path d="M66 74H116M66 100H98M66 126H82" />
      <Path d="M106 140L110 114L152 68L172 86L130 132Z" fill={COLORS.amber} />
    </>
  );
}

function MagnifyingGlass(): ReactElement {
  return (
    <>
      <Path d="M112 128L144 162C154 170 170 156 162 144L128 112Z" fill={COLORS.lavender} />
      <Circle cx={88} cy={88} r={50} fill={COLORS.white} />
      <Path d="M88 112C48 88 70 56 88 78C106 56 128 88 88 112Z" fill={COLORS.coral} />
    </>
  );
}

const ILLUSTRATIONS = {
  breathing: { Figure: Cloud, background: COLORS.mint },
  grounding: { Figure: Pebbles, background: COLORS.peach },
  journaling: { Figure: Notebook, background: COLORS.lilac },
  reframe: { Figure: MagnifyingGlass, background: COLORS.sand },
};

export function ExerciseIllustration({ type }: { type: ExerciseType }): ReactElement {
  const { Figure, background } = ILLUSTRATIONS[type];

  return (
    <Drawing size={SIDE_LENGTH}>
      <Rect width={200} height={200} rx={56} fill={background} stroke="none" />
      <G strokeWidth={7}>
        <Figure />
      </G>
    </Drawing>
  );
}
