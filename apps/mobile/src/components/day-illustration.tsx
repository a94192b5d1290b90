import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Drawing } from './illustrations/drawing';
import { Bellflower, Daisy, Lavender, Sunflower, Tulip } from './illustrations/flowers';
import { Landscape } from './illustrations/landscape';
import { BlossomTree, Cactus, Clover, Mushrooms, Sprout } from './illustrations/plants';
import { EmptyStampFrame, StampFrame } from './illustrations/stamp-frame';

const SIDE_LENGTHS = { small: 52, medium: 64, large: 96, hero: 208 };

const ILLUSTRATIONS = [
  { Plant: Sprout, scene: 'dawn' },
  { Plant: Clover, scene: 'sunset' },
  { Plant: Tulip, scene: 'noon' },
  { Plant: Mushrooms, scene: 'night' },
  { Plant: Daisy, scene: 'dawn' },
  { Plant: Cactus, scene: 'sunset' },
  { Plant: Lavender, scene: 'noon' },
  { Plant: Bellflower, scene: 'night' },
  { Plant: Sunflower, scene: 'dawn' },
  { Plant: BlossomTree, scene: 'noon' },
] as const;

interface DayIllustrationProps {
  dayNumber: number;
  /** A named size or a side length. */
  size?: keyof typeof SIDE_LENGTHS | number;
  /** Draws the numbered slot of a day that is still locked. */
  isEmpty?: boolean;
  /** Clockwise degrees. By default, odd days lean left and even days lean right. */
  rotation?: number;
}

export function DayIllustration({
  dayNumber,
  size = 'medium',
  isEmpty = false,
  rotation,
}: DayIllustrationProps): ReactElement {
  const illustration = ILLUSTRATIONS[dayNumber - 1];
  if (!illustration)
    throw new RangeError(`dayNumber must be 1-${ILLUSTRATIONS.length}, got ${dayNumber}`);
  const sideLength = typeof size === 'number' ? size : SIDE_LENGTHS[size];

  if (isEmpty) {
    return (
      <Drawing size={sideLength}>
        <EmptyStampFrame dayNumber={dayNumber} />
      </Drawing>
    );
  }

  const degrees = rotation ?? (dayNumber % 2 === 1 ? -4 : 3);
  return (
    <View style={{ width: sideLength, transform: [{ rotate: `${degrees}deg` }] }}>
      <Drawing size={sideLength}>
        <StampFrame />
        <Landscape scene={illustration.scene} />
        <illustration.Plant />
      </Drawing>
    </View>
  );
}
