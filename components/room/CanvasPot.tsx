import { Circle, Text } from 'react-native-svg';
import { PotTopView } from '@/components/illustrations/PotTopView';
import { useAppTheme } from '@/contexts/AppThemeContext';
import { clampToRange } from '@/domain/range';
import type { Pot } from '@/domain/room/room';
import { getPotSize } from '@/domain/room/roomLayout';
import type { Stage } from '@/domain/stage';
import { FONTS } from '@/theme/typography';
import { CanvasItem, type CanvasState } from './CanvasItem';
import { PressRing } from './PressRing';
import { ZoomableSvg } from './ZoomableSvg';

const BADGE_RADIUS = 11;
/** In percent of the pot's width. */
const BADGE_RADIUS_PCT = { min: 10, max: 20 };

interface CanvasPotProps {
  canvas: CanvasState;
  pot: Pot;
  stage: Stage;
}

export function CanvasPot({ canvas, pot, stage }: CanvasPotProps) {
  const { colors } = useAppTheme();
  const size = pot.sizeCm * canvas.pointsPerCm;
  const radius = clampToRange(
    (BADGE_RADIUS * 100) / (size * canvas.zoom),
    BADGE_RADIUS_PCT
  );
  const center = 99 - radius;
  const fontSize = pot.label.length > 1 ? radius : radius * 1.15;
  return (
    <CanvasItem
      canvas={canvas}
      item={pot}
      size={getPotSize(pot)}
      testID={`canvas-pot-${pot.label}`}
    >
      <PressRing
        drag={canvas.drag}
        itemId={pot.id}
        isRound={pot.shape === 'round'}
      />
      <ZoomableSvg
        width={size}
        height={size}
        viewBox="0 0 100 100"
        zoom={canvas.zoom}
      >
        <PotTopView shape={pot.shape} stage={stage} />
        <Circle
          cx={center}
          cy={center}
          r={radius}
          fill={colors.onHero}
          stroke={colors.fieldBorder}
        />
        <Text
          x={center}
          y={center + fontSize * 0.36}
          textAnchor="middle"
          fontFamily={FONTS.bold}
          fontSize={fontSize}
          fill={colors.hero}
        >
          {pot.label}
        </Text>
      </ZoomableSvg>
    </CanvasItem>
  );
}
