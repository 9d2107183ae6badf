import type { ComponentType } from 'react';
import Svg from 'react-native-svg';
import type { Stage } from '@/domain/stage';
import {
  CuringDrawing,
  DryingDrawing,
  FinishedDrawing,
} from './harvestDrawings';
import {
  FloweringDrawing,
  GerminationDrawing,
  SeedlingDrawing,
  VegetativeDrawing,
} from './plantDrawings';

/** Each `viewBox` is a square around its drawing. */
const DRAWINGS: Record<Stage, { Drawing: ComponentType; viewBox: string }> = {
  germination: { Drawing: GerminationDrawing, viewBox: '15 50 90 90' },
  seedling: { Drawing: SeedlingDrawing, viewBox: '13 46 94 94' },
  vegetative: { Drawing: VegetativeDrawing, viewBox: '-3 10 126 126' },
  flowering: { Drawing: FloweringDrawing, viewBox: '-6 4 132 132' },
  drying: { Drawing: DryingDrawing, viewBox: '-4 6 128 128' },
  curing: { Drawing: CuringDrawing, viewBox: '-6 12 132 132' },
  finished: { Drawing: FinishedDrawing, viewBox: '-6 12 132 132' },
};

interface StageIllustrationProps {
  stage: Stage;
  size: number;
}

export function StageIllustration({ stage, size }: StageIllustrationProps) {
  const { Drawing, viewBox } = DRAWINGS[stage];
  return (
    <Svg width={size} height={size} viewBox={viewBox} aria-hidden>
      <Drawing />
    </Svg>
  );
}
