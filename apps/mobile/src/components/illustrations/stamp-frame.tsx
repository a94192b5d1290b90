import type { ReactElement } from 'react';
import { Path, Text } from 'react-native-svg';

import { HANDWRITING_FONT, ILLUSTRATION_COLORS, useColors } from '@/constants/theme';

const NOTCH_COUNT = 8;

/** One perforated edge in the direction of the unit vector (`dx`, `dy`). */
function getEdgePath(dx: number, dy: number): string {
  const segment = `l${12 * dx} ${12 * dy}`;
  const notch = `a5 5 0 0 0 ${10 * dx} ${10 * dy}`;
  return (segment + notch).repeat(NOTCH_COUNT) + segment;
}

const EDGE_PATHS = [getEdgePath(1, 0), getEdgePath(0, 1), getEdgePath(-1, 0), getEdgePath(0, -1)];
const FRAME_PATH = `M6 6${EDGE_PATHS.join('')}Z`;

export function StampFrame(): ReactElement {
  return <Path d={FRAME_PATH} fill={ILLUSTRATION_COLORS.cream} />;
}

export function EmptyStampFrame({ dayNumber }: { dayNumber: number }): ReactElement {
  const colors = useColors();

  return (
    <>
      <Path d={FRAME_PATH} fill={colors.background} stroke={colors.control} strokeOpacity={0.55} />
      <Text
        transform="translate(96 124)"
        textAnchor="middle"
        fontFamily={HANDWRITING_FONT}
        fontSize={84}
        fill={colors.textMuted}
        stroke="none"
      >
        {dayNumber}
      </Text>
    </>
  );
}
