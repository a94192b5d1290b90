import type { ExerciseId } from '@tendril/domain/records';

import type { ILLUSTRATION_COLORS } from '@/constants/theme';

/** SVG path data on a 200 × 200 canvas. A shape without a fill is only a line. */
type Shape = [pathData: string, fill?: keyof typeof ILLUSTRATION_COLORS];

function buildEllipse(x: number, y: number, radiusX: number, radiusY = radiusX): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`;
}

/** Each exercise's drawing, from the back to the front. */
export const EXERCISE_SHAPES: Record<ExerciseId, Record<string, Shape>> = {
  'long-exhale': {
    steam: ['M78 70C64 56 90 50 78 34M108 70C94 56 120 50 108 34'],
    handle: ['M138 102C176 98 172 138 130 138'],
    cup: ['M44 90H142C142 140 122 160 93 160S44 140 44 90Z', 'white'],
    saucer: ['M48 162H138'],
  },
  'box-breathing': {
    square: [
      'M72 50H128Q150 50 150 72V128Q150 150 128 150H72Q50 150 50 128V72Q50 50 72 50Z',
      'white',
    ],
    arrows: ['M98 38L112 50L98 62M106 138L92 150L106 162'],
    dot: [buildEllipse(56, 56, 17), 'citron'],
  },
  'cyclic-sighing': {
    cloud: ['M58 112C30 112 28 74 56 72C58 40 104 34 116 62C148 52 162 112 126 112Z', 'white'],
    wind: ['M50 134H146C168 134 172 110 160 104M72 156H122'],
  },
  'five-senses': {
    lashes: ['M100 62V44M62 74L52 58M138 74L148 58'],
    eye: ['M32 112Q100 36 168 112Q100 184 32 112Z', 'white'],
    iris: [buildEllipse(100, 111, 24), 'green'],
    pupil: [buildEllipse(100, 111, 6), 'ink'],
  },
  'notice-and-refocus': {
    bottomStone: [buildEllipse(100, 138, 58, 24), 'lavender'],
    middleStone: [buildEllipse(96, 96, 40, 19), 'cream'],
    topStone: [buildEllipse(102, 61, 24, 16), 'green'],
  },
  'muscle-release': {
    feather: [
      'M62 140C48 84 96 40 158 40C158 62 152 82 142 98L120 102L130 114C114 132 90 144 62 140Z',
      'white',
    ],
    quill: ['M42 162L122 76'],
  },
  'worry-postponement': {
    bellsAndLegs: ['M40 60L62 40M160 60L138 40M64 150L54 164M136 150L146 164'],
    clock: [buildEllipse(100, 104, 56), 'white'],
    hands: ['M100 72V106L122 120'],
  },
  'bedtime-list': {
    moon: ['M92 40A61 61 0 1 0 158 116A52 52 0 0 1 92 40Z', 'citron'],
    star: ['M140 38Q144 58 162 62Q144 66 140 86Q136 66 118 62Q136 58 140 38Z', 'white'],
  },
  'three-good-things': {
    stems: ['M100 126V72M88 126L64 94M112 126L136 94'],
    leftFlower: [buildEllipse(56, 82, 18), 'coral'],
    middleFlower: [buildEllipse(100, 54, 19), 'citron'],
    rightFlower: [buildEllipse(144, 82, 18), 'white'],
    pot: ['M68 124H132L124 166H76Z', 'peach'],
  },
  values: {
    compass: [buildEllipse(100, 100, 62), 'white'],
    north: ['M132 68L114 114L86 86Z', 'coral'],
    south: ['M68 132L114 114L86 86Z', 'cream'],
  },
  'thought-record': {
    handle: ['M112 128L144 162C154 170 170 156 162 144L128 112Z', 'lavender'],
    lens: [buildEllipse(88, 88, 50), 'white'],
    glint: ['M60 88Q60 62 86 60'],
  },
  'naming-a-thought': {
    label: ['M100 48H152V100L92 164L36 108Z', 'white'],
    writing: ['M70 106L94 130M88 90L110 112'],
    hole: [buildEllipse(128, 72, 9), 'citron'],
  },
  'self-compassion-break': {
    heart: ['M100 160C-6 96 54 10 100 68C146 10 206 96 100 160Z', 'pink'],
    face: ['M68 90Q76 98 84 90M116 90Q124 98 132 90M90 114Q100 124 110 114'],
  },
};
