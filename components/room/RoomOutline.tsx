import { useId } from 'react';
import { ClipPath, Defs, G, Path, Rect, Text } from 'react-native-svg';
import { useAppTheme } from '@/contexts/AppThemeContext';
import type { Room } from '@/domain/room/room';
import type { CanvasLayout } from '@/domain/room/roomCanvas';
import type { Bounds } from '@/domain/room/roomLayout';
import { useFormatter } from '@/hooks/useFormatter';
import { FONTS } from '@/theme/typography';
import { ZoomableSvg } from './ZoomableSvg';

const DIMENSION_OFFSET = 15;
const DIMENSION_LABEL_WIDTH = 68;
const HATCH_SPACING = 9;

/** Returns the multiples of `step` between 0 and `length`, without either end. */
function listOffsets(length: number, step: number): number[] {
  return Array.from(
    { length: Math.ceil(length / step) - 1 },
    (_, index) => (index + 1) * step
  );
}

interface DimensionLineProps {
  sideCm: number;
  pointsPerCm: number;
  transform: string;
}

/** A labelled line, centred on the origin. */
function DimensionLine({ sideCm, pointsPerCm, transform }: DimensionLineProps) {
  const { colors } = useAppTheme();
  const { formatQuantity } = useFormatter();
  const start = DIMENSION_LABEL_WIDTH / 2;
  const end = Math.max((sideCm * pointsPerCm) / 2, start);
  return (
    <G transform={transform}>
      <Path
        d={`M${-end} 0H${-start}M${start} 0H${end}`}
        stroke={colors.fieldBorder}
      />
      <Text
        y={4}
        textAnchor="middle"
        fontFamily={FONTS.semibold}
        fontSize={12}
        fill={colors.muted}
      >
        {formatQuantity(sideCm, 'roundedLength')}
      </Text>
    </G>
  );
}

interface RoomOutlineProps {
  room: Room;
  layout: CanvasLayout;
  gridStepCm: number;
  overlaps: Bounds[];
  zoom: number;
}

/** The grid, the hatched lamp overlaps, the walls and their dimensions. */
export function RoomOutline({
  room,
  layout,
  gridStepCm,
  overlaps,
  zoom,
}: RoomOutlineProps) {
  const { colors } = useAppTheme();
  const clipId = useId();
  const { origin, pointsPerCm } = layout;
  const width = room.widthCm * pointsPerCm;
  const height = room.depthCm * pointsPerCm;
  const gridStep = gridStepCm * pointsPerCm;
  const gridPath = [
    ...listOffsets(width, gridStep).map(x => `M${x} 0V${height}`),
    ...listOffsets(height, gridStep).map(y => `M0 ${y}H${width}`),
  ].join('');
  const hatchPath = listOffsets(width + height, HATCH_SPACING)
    .map(offset => `M${offset} 0L0 ${offset}`)
    .join('');
  const overlapPath = overlaps
    .map(({ xCm, yCm, widthCm, depthCm }) => {
      const left = (xCm - widthCm / 2) * pointsPerCm;
      const top = (yCm - depthCm / 2) * pointsPerCm;
      return `M${left} ${top}h${widthCm * pointsPerCm}v${depthCm * pointsPerCm}H${left}Z`;
    })
    .join('');

  return (
    <ZoomableSvg width={layout.width} height={layout.height} zoom={zoom}>
      <G transform={`translate(${origin.x} ${origin.y})`}>
        <Path d={gridPath} stroke={colors.muted} strokeOpacity={0.14} />
        {overlaps.length > 0 && (
          <>
            <Defs>
              <ClipPath id={clipId}>
                <Path d={overlapPath} clipRule="nonzero" />
              </ClipPath>
            </Defs>
            <Path
              d={hatchPath}
              clipPath={`url(#${clipId})`}
              clipRule="nonzero"
              stroke={colors.amber}
              strokeOpacity={0.35}
              strokeWidth={1.5}
            />
          </>
        )}
        <Rect
          x={-1}
          y={-1}
          width={width + 2}
          height={height + 2}
          rx={5}
          fill="none"
          stroke={colors.primary}
          strokeWidth={3}
        />
        <DimensionLine
          sideCm={room.widthCm}
          pointsPerCm={pointsPerCm}
          transform={`translate(${width / 2} ${-DIMENSION_OFFSET})`}
        />
        <DimensionLine
          sideCm={room.depthCm}
          pointsPerCm={pointsPerCm}
          transform={`translate(${-DIMENSION_OFFSET} ${height / 2}) rotate(-90)`}
        />
      </G>
    </ZoomableSvg>
  );
}
