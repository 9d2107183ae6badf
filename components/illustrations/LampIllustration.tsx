import { useId } from 'react';
import Svg, {
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import { ILLUSTRATION_COLORS } from './illustrationParts';
import { FloweringDrawing } from './plantDrawings';

const { potRim: light, metal, lampBody } = ILLUSTRATION_COLORS;

/** A flowering plant under a lamp that hangs from the top edge. It fills its parent. */
export function LampIllustration() {
  const gradientId = useId();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 390 470"
      preserveAspectRatio="xMidYMin meet"
      aria-hidden
    >
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={light} stopOpacity={0.45} />
          <Stop offset="1" stopColor={light} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path
        d="M160 0V84M230 0V84"
        stroke={metal}
        strokeWidth={2}
        opacity={0.5}
      />
      <Path d="M132 100H258L370 460H20Z" fill={`url(#${gradientId})`} />
      <Rect x={132} y={95} width={126} height={7} rx={2} fill={light} />
      <Rect x={122} y={82} width={146} height={15} rx={6} fill={lampBody} />
      <G transform="translate(70 150) scale(2.08)">
        <FloweringDrawing />
      </G>
    </Svg>
  );
}
