import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Column, Icon } from '@/components/ui';
import { useAppTheme } from '@/contexts/AppThemeContext';

const SIZE = 64;
const STROKE_WIDTH = 8;
const RING = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE_WIDTH) / 2,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

interface ScoreRingProps {
  scorePct: number;
}

export function ScoreRing({ scorePct }: ScoreRingProps) {
  const { colors } = useAppTheme();
  return (
    <Column aria-hidden>
      <Svg width={SIZE} height={SIZE}>
        <Circle {...RING} stroke={colors.border} />
        <Circle
          {...RING}
          stroke={colors.green}
          strokeDasharray={[(CIRCUMFERENCE * scorePct) / 100, CIRCUMFERENCE]}
          transform={`rotate(-90 ${RING.cx} ${RING.cy})`}
        />
      </Svg>
      <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
        <Icon name="locate-outline" size={24} color="green" />
      </Column>
    </Column>
  );
}
