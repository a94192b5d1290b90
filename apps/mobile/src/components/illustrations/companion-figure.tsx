import type { ReactElement } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';

import { ILLUSTRATION_COLORS } from '@/constants/theme';

import { CompanionFace, type CompanionPose } from './companion-face';
import { Drawing } from './drawing';
import { Leaf } from './leaf';

const { blush, citron, cream, sand } = ILLUSTRATION_COLORS;

const STEM_PATH =
  'M100 68C98 54 100 42 106 32C112 20 128 14 135 22C141 30 133 39 126 35C122 33 123 28 127 28';
const BODY_PATH =
  'M100 66C110 84 162 92 162 138C162 170 134 184 100 184C66 184 38 170 38 138C38 92 90 84 100 66Z';
const SHADING_PATH = 'M43 156C56 176 144 176 157 156C149 175 127 182 100 182C73 182 51 175 43 156Z';
const RAISED_ARMS_PATH =
  'M44 132C28 128 18 114 23 108C29 103 42 112 50 120M156 132C172 128 182 114 177 108C171 103 158 112 150 120';
const RESTING_ARMS_PATH = 'M58 156Q66 168 76 163M142 156Q134 168 124 163';

export interface CompanionFigureProps {
  pose: CompanionPose;
  size: number;
}

export function CompanionFigure({ pose, size }: CompanionFigureProps): ReactElement {
  const hasRaisedArms = pose === 'happy';

  return (
    <Drawing size={size} strokeWidth={4}>
      <Ellipse cx={78} cy={184} rx={13} ry={8} fill={sand} />
      <Ellipse cx={122} cy={184} rx={13} ry={8} fill={sand} />
      <Path d={STEM_PATH} />
      <Leaf x={99} y={52} angle={-152} length={46} />
      <Leaf x={100} y={58} angle={-12} length={34} color={citron} />
      {hasRaisedArms && <Path d={RAISED_ARMS_PATH} fill={cream} />}
      <G stroke="none">
        <Path d={BODY_PATH} fill={cream} />
        <Path d={SHADING_PATH} fill={sand} />
        <Ellipse cx={61} cy={143} rx={9} ry={6} fill={blush} />
        <Ellipse cx={139} cy={143} rx={9} ry={6} fill={blush} />
      </G>
      <Path d={BODY_PATH} />
      {!hasRaisedArms && <Path d={RESTING_ARMS_PATH} />}
      <CompanionFace pose={pose} />
    </Drawing>
  );
}
