import { Rect } from 'react-native-svg';
import type { PotShape } from '@/domain/room/room';
import type { Stage } from '@/domain/stage';
import {
  Flower,
  ILLUSTRATION_COLORS,
  Leaf,
  ONE_BLADE,
} from './illustrationParts';

const POT_COLORS = { rim: '#6b5545', soil: '#3b3029' };

interface LeafRing {
  bladeCount: number;
  length: number;
  color: string;
}

const FULL_CANOPY: LeafRing[] = [
  { bladeCount: 7, length: 42, color: ILLUSTRATION_COLORS.leafDark },
  { bladeCount: 5, length: 28, color: ILLUSTRATION_COLORS.leafLight },
];

/** Outer ring first. After the harvest the pot is empty. */
const LEAF_RINGS: Partial<Record<Stage, LeafRing[]>> = {
  germination: [
    { bladeCount: 2, length: 14, color: ILLUSTRATION_COLORS.leafYoung },
  ],
  seedling: [
    { bladeCount: 4, length: 30, color: ILLUSTRATION_COLORS.leaf },
    { bladeCount: 2, length: 18, color: ILLUSTRATION_COLORS.leafYoung },
  ],
  vegetative: FULL_CANOPY,
  flowering: FULL_CANOPY,
};

interface PotTopViewProps {
  shape: PotShape;
  stage: Stage;
}

/** A pot and its plant from above, in a 100 × 100 view box. */
export function PotTopView({ shape, stage }: PotTopViewProps) {
  return (
    <>
      <Rect
        x={3}
        y={3}
        width={94}
        height={94}
        rx={shape === 'round' ? 47 : 12}
        fill={POT_COLORS.soil}
        stroke={POT_COLORS.rim}
        strokeWidth={6}
      />
      {LEAF_RINGS[stage]?.map(({ bladeCount, length, color }, ringIndex) =>
        Array.from({ length: bladeCount }, (_, index) => (
          <Leaf
            key={index}
            x={50}
            y={50}
            angle={8 + ringIndex * 40 + (index * 360) / bladeCount}
            length={length}
            color={color}
            blades={ONE_BLADE}
          />
        ))
      )}
      {stage === 'flowering' && <Flower x={50} y={50} radius={8} />}
    </>
  );
}
