import { Rect, Text } from 'react-native-svg';
import { useAppTheme } from '@/contexts/AppThemeContext';
import type { Lamp } from '@/domain/room/room';
import type { Size } from '@/domain/room/roomLayout';
import { useFormatter } from '@/hooks/useFormatter';
import { FONTS } from '@/theme/typography';
import { CanvasItem, type CanvasState } from './CanvasItem';
import { PressRing } from './PressRing';
import { ZoomableSvg } from './ZoomableSvg';

interface LampHousingProps {
  canvas: CanvasState;
  lamp: Lamp;
  size: Size;
  /** Omits the label, of which only fragments would show. */
  isCovered: boolean;
}

export function LampHousing({
  canvas,
  lamp,
  size,
  isCovered,
}: LampHousingProps) {
  const { colors } = useAppTheme();
  const { formatQuantity } = useFormatter();
  return (
    <CanvasItem canvas={canvas} item={lamp} size={size}>
      <PressRing drag={canvas.drag} itemId={lamp.id} />
      <ZoomableSvg
        width={size.widthCm * canvas.pointsPerCm}
        height={size.depthCm * canvas.pointsPerCm}
        viewBox="0 0 84 60"
        zoom={canvas.zoom}
      >
        <Rect
          x={1}
          y={1}
          width={82}
          height={58}
          rx={8}
          fill={colors.hero}
          stroke={colors.heroTrack}
        />
        {!isCovered && (
          <>
            <Text
              x={42}
              y={28}
              textAnchor="middle"
              fontFamily={FONTS.bold}
              fontSize={16}
              fill={colors.onHero}
            >
              {formatQuantity(lamp.watts, 'power')}
            </Text>
            <Text
              x={42}
              y={46}
              textAnchor="middle"
              fontFamily={FONTS.semibold}
              fontSize={14}
              fill={colors.accent}
            >
              {formatQuantity(lamp.dimmerPct, 'percent')}
            </Text>
          </>
        )}
      </ZoomableSvg>
    </CanvasItem>
  );
}
