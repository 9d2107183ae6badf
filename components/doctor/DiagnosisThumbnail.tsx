import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { useStyles } from '@/contexts/AppThemeContext';
import type { Diagnosis } from '@/domain/diagnosis';
import { usePhotoDisplayUri } from '@/hooks/photos/usePhotoQueries';
import type { ThemeColors } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';

interface DiagnosisThumbnailProps {
  diagnosis: Diagnosis;
}

export function DiagnosisThumbnail({ diagnosis }: DiagnosisThumbnailProps) {
  const styles = useStyles(buildStyles);
  const uri = usePhotoDisplayUri(diagnosis.thumbnailPath);
  return (
    <Image
      source={uri}
      recyclingKey={diagnosis.id}
      cachePolicy="memory"
      style={styles.image}
    />
  );
}

const buildStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    image: {
      width: 68,
      height: 68,
      borderRadius: RADIUS.control,
      backgroundColor: colors.neutralTint,
    },
  });
