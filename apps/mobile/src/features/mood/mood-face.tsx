import type { MoodValue } from '@tendril/domain/records';
import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { Drawing } from '@/components/illustrations/drawing';
import { ILLUSTRATION_COLORS as COLORS } from '@/constants/theme';

const OPEN_EYES = 'M68 84V96M132 84V96';

const FACES: Record<MoodValue, { color: string; eyes: string; mouth: string }> = {
  1: {
    color: COLORS.lavender,
    eyes: 'M54 94Q70 98 80 84M146 94Q130 98 120 84',
    mouth: 'M72 144Q100 110 128 144',
  },
  2: { color: COLORS.lilac, eyes: OPEN_EYES, mouth: 'M78 136Q100 120 122 136' },
  3: { color: COLORS.cream, eyes: OPEN_EYES, mouth: 'M78 130H122' },
  4: { color: COLORS.mint, eyes: OPEN_EYES, mouth: 'M74 122Q100 148 126 122' },
  5: {
    color: COLORS.citron,
    eyes: 'M54 92Q68 72 82 92M118 92Q132 72 146 92',
    mouth: 'M72 118H128C128 158 72 158 72 118Z',
  },
};

interface MoodFaceProps {
  value: MoodValue;
  size: number;
}

export function MoodFace({ value, size }: MoodFaceProps): ReactElement {
  const { color, eyes, mouth } = FACES[value];

  return (
    <Drawing size={size}>
      <Circle cx={100} cy={100} r={92} fill={color} strokeWidth={8} />
      {value >= 3 && (
        <G fill={COLORS.blush} stroke="none">
          <Ellipse cx={44} cy={118} rx={15} ry={10} />
          <Ellipse cx={156} cy={118} rx={15} ry={10} />
        </G>
      )}
      <Path d={eyes} fill="none" strokeWidth={eyes === OPEN_EYES ? 16 : 9} />
      <Path d={mouth} fill={value === 5 ? COLORS.coral : 'none'} strokeWidth={9} />
    </Drawing>
  );
}
