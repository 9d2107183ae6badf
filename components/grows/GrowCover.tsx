import { StyleSheet, View } from 'react-native';
import { StageIllustration } from '@/components/illustrations/StageIllustration';
import { PhotoImage } from '@/components/photos/PhotoImage';
import { useAppTheme } from '@/contexts/AppThemeContext';
import type { Stage } from '@/domain/stage';
import { useNewestPhoto } from '@/hooks/photos/usePhotoQueries';
import { RADIUS } from '@/theme/metrics';
import { STAGE_TONES } from '@/theme/stageTones';

interface GrowCoverProps {
  growId: string;
  stage: Stage;
  size: number;
  hasBackground?: boolean;
}

/** A grow's newest photo, or its stage's illustration while it has none. */
export function GrowCover({
  growId,
  stage,
  size,
  hasBackground = false,
}: GrowCoverProps) {
  const { colors } = useAppTheme();
  const photo = useNewestPhoto(growId);
  const illustration = <StageIllustration stage={stage} size={size} />;
  return (
    <View
      style={[
        styles.cover,
        { width: size, height: size },
        hasBackground && {
          backgroundColor: colors[`${STAGE_TONES[stage]}Tint`],
        },
      ]}
    >
      {photo ? (
        <PhotoImage photo={photo} fallback={illustration} />
      ) : (
        illustration
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { borderRadius: RADIUS.control, overflow: 'hidden' },
});
