import { useId } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { ILLUSTRATION_COLORS } from './illustrationParts';

interface GlowProps {
  size: number;
  style?: StyleProp<ViewStyle>;
}

/** Lamp light behind an illustration on a hero card. */
export function Glow({ size, style }: GlowProps) {
  const gradientId = useId();
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 100 100"
      style={style}
      aria-hidden
    >
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop
            offset="0"
            stopColor={ILLUSTRATION_COLORS.potRim}
            stopOpacity={0.32}
          />
          <Stop
            offset="1"
            stopColor={ILLUSTRATION_COLORS.potRim}
            stopOpacity={0}
          />
        </RadialGradient>
      </Defs>
      <Circle cx={50} cy={50} r={50} fill={`url(#${gradientId})`} />
    </Svg>
  );
}
