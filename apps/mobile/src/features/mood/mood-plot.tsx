import type { MoodPhase, MoodValue } from '@tendril/domain/records';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line } from 'react-native-svg';

import { BORDER_WIDTHS, SPACING, useColors } from '@/constants/theme';

import { MoodFace } from './mood-face';
import type { SessionMood } from './session-mood';

const FACE_SIZE = 22;
export const AXIS_WIDTH = FACE_SIZE + SPACING.xs;
const ROW_HEIGHT = 25;
const PLOT_HEIGHT = 5 * ROW_HEIGHT;
const CONNECTOR_WIDTH = 7;
const MARKER_RADII = { before: 5, after: 9 };
const AXIS_VALUES: MoodValue[] = [5, 3, 1];

function getY(value: MoodValue): number {
  return PLOT_HEIGHT - (value - 0.5) * ROW_HEIGHT;
}

interface MoodMarkerProps {
  phase: MoodPhase;
  x: string;
  y: string | number;
  radius?: number;
}

export function MoodMarker({ phase, x, y, radius }: MoodMarkerProps): ReactElement {
  const colors = useColors();
  const isAfter = phase === 'after';

  return (
    <Circle
      cx={x}
      cy={y}
      r={radius ?? MARKER_RADII[phase]}
      fill={isAfter ? colors.highlight : colors.surface}
      stroke={isAfter ? colors.onHighlight : colors.primary}
      strokeWidth={BORDER_WIDTHS.thick}
    />
  );
}

/** One equally wide column for each of `moods`, beside an axis of faces. */
export function MoodPlot({ moods }: { moods: SessionMood[] }): ReactElement {
  const colors = useColors();

  return (
    <View style={styles.row}>
      <View style={styles.axis}>
        {AXIS_VALUES.map((value) => (
          <MoodFace key={value} value={value} size={FACE_SIZE} />
        ))}
      </View>
      <View style={styles.plot}>
        <Svg width="100%" height={PLOT_HEIGHT}>
          {AXIS_VALUES.map(getY).map((y) => (
            <Line key={y} x1="2%" x2="100%" y1={y} y2={y} stroke={colors.border} />
          ))}
          {moods.map(({ before, after }, index) => {
            const x = `${(100 * (index + 0.5)) / moods.length}%`;
            return (
              <G key={index}>
                {before && after && (
                  <Line
                    x1={x}
                    x2={x}
                    y1={getY(before)}
                    y2={getY(after)}
                    stroke={colors.ruledLine}
                    strokeWidth={CONNECTOR_WIDTH}
                  />
                )}
                {after && <MoodMarker phase="after" x={x} y={getY(after)} />}
                {before && <MoodMarker phase="before" x={x} y={getY(before)} />}
              </G>
            );
          })}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  axis: {
    width: AXIS_WIDTH,
    justifyContent: 'space-between',
    paddingVertical: (ROW_HEIGHT - FACE_SIZE) / 2,
  },
  plot: { flex: 1 },
});
