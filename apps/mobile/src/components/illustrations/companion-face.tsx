import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { ILLUSTRATION_COLORS } from '@/constants/theme';

const { coral, ink, plum, white } = ILLUSTRATION_COLORS;

export type CompanionPose = 'idle' | 'happy' | 'concerned' | 'breathing' | 'sleeping';

export const EYE_X_POSITIONS = [76, 124];
export const EYE_Y_POSITION = 128;

function OpenEyes(): ReactElement {
  return (
    <G stroke="none">
      {EYE_X_POSITIONS.map((x) => (
        <G key={x} transform={`translate(${x} ${EYE_Y_POSITION})`}>
          <Circle r={6.5} fill={ink} />
          <Circle cx={2} cy={-2.5} r={2.2} fill={white} />
        </G>
      ))}
    </G>
  );
}

export function ClosedEyes(): ReactElement {
  return <Path d="M68 128Q76 136 84 128M116 128Q124 136 132 128" />;
}

interface Expression {
  eyes: ReactElement;
  mouth: ReactElement;
  /** Eyebrows, or the letters above a sleeper. */
  detail?: ReactElement;
}

const EXPRESSIONS: Record<CompanionPose, Expression> = {
  idle: { eyes: <OpenEyes />, mouth: <Path d="M91 142Q100 151 109 142" /> },
  happy: {
    eyes: <Path d="M68 131Q76 120 84 131M116 131Q124 120 132 131" />,
    mouth: <Path d="M89 140H111Q110 155 100 155Q90 155 89 140Z" fill={coral} />,
  },
  concerned: {
    eyes: <OpenEyes />,
    mouth: <Path d="M94 146Q100 149 106 146" />,
    detail: <Path d="M67 115L81 110M133 115L119 110" />,
  },
  breathing: {
    eyes: <ClosedEyes />,
    mouth: <Ellipse cx={100} cy={146} rx={4.5} ry={5.5} fill={coral} />,
  },
  sleeping: {
    eyes: <ClosedEyes />,
    mouth: <Path d="M95 146Q100 149 105 146" />,
    detail: <Path d="M152 68H166L152 84H166M172 48H182L172 60H182" stroke={plum} />,
  },
};

export function CompanionFace({ pose }: { pose: CompanionPose }): ReactElement {
  const { eyes, mouth, detail } = EXPRESSIONS[pose];

  return (
    <>
      {eyes}
      {mouth}
      {detail}
    </>
  );
}
