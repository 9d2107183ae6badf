import { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useAppTheme } from '@/contexts/AppThemeContext';
import type { Lamp } from '@/domain/room/room';
import { getFootprintSize } from '@/domain/room/roomLayout';
import { CanvasItem, type CanvasState } from './CanvasItem';
import { ZoomableSvg } from './ZoomableSvg';

interface LampFootprintProps {
  canvas: CanvasState;
  lamp: Lamp;
}

/** Keeps the outline visible where it runs along a wall. */
const OUTLINE_INSET_CM = 1.5;

export function LampFootprint({ canvas, lamp }: LampFootprintProps) {
  const { colors } = useAppTheme();
  const width = lamp.footprintWCm * canvas.pointsPerCm;
  const height = lamp.footprintDCm * canvas.pointsPerCm;
  const inset = OUTLINE_INSET_CM * canvas.pointsPerCm;
  const gradientId = `footprint-${lamp.id}`;
  return (
    <CanvasItem canvas={canvas} item={lamp} size={getFootprintSize(lamp)}>
      {/* A soft gradient gains nothing from a larger bitmap. */}
      <ZoomableSvg width={width} height={height} zoom={1}>
        <Defs>
          <RadialGradient id={gradientId} cx="50%" cy="50%" r="70%">
            <Stop
              offset={0}
              stopColor={colors.accent}
              stopOpacity={0.2 + lamp.dimmerPct * 0.004}
            />
            <Stop offset={1} stopColor={colors.accent} stopOpacity={0.08} />
          </RadialGradient>
        </Defs>
        <Rect
          x={inset}
          y={inset}
          width={width - 2 * inset}
          height={height - 2 * inset}
          rx={inset}
          fill={`url(#${gradientId})`}
          stroke={colors.accent}
          strokeWidth={1.25}
          strokeDasharray="5 4"
        />
      </ZoomableSvg>
    </CanvasItem>
  );
}
