import { StyleSheet, View } from 'react-native';
import { StageIllustration } from '@/components/illustrations/StageIllustration';
import { useAppTheme } from '@/contexts/AppThemeContext';
import type { Stage } from '@/domain/stage';
import { RADIUS } from '@/theme/metrics';
import { STAGE_TONES } from '@/theme/stageTones';

interface GrowCoverProps {
  growId: string;
  stage: Stage;
  size: number;
  hasBackground?: boolean;
}

/** The picture that stands for a grow. */
export function GrowCover({
  stage,
  size,
  hasBackground = false,
}: GrowCoverProps) {
  const { colors } = useAppTheme();
  return (
    <View
      style={[
        styles.cover,
        hasBackground && {
          backgroundColor: colors[`${STAGE_TONES[stage]}Tint`],
        },
      ]}
    >
      <StageIllustration stage={stage} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { borderRadius: RADIUS.control, overflow: 'hidden' },
});
