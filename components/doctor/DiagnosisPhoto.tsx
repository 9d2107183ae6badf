import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { useStyles } from '@/contexts/AppThemeContext';
import type { Diagnosis } from '@/domain/ai/diagnosis';
import { usePhotoDisplayUri } from '@/hooks/photos/usePhotoQueries';
import type { ThemeColors } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';

interface DiagnosisPhotoProps {
  diagnosis: Diagnosis;
  isThumbnail?: boolean;
}

export function DiagnosisPhoto({
  diagnosis: { id, path, thumbnailPath, width, height },
  isThumbnail = false,
}: DiagnosisPhotoProps) {
  const styles = useStyles(buildStyles);
  return (
    <Image
      source={usePhotoDisplayUri(isThumbnail ? thumbnailPath : path)}
      recyclingKey={id}
      cachePolicy="memory"
      style={[
        styles.image,
        isThumbnail ? styles.thumbnail : { aspectRatio: width / height },
      ]}
    />
  );
}

const buildStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    image: {
      borderRadius: RADIUS.control,
      backgroundColor: colors.neutralTint,
    },
    thumbnail: { width: 68, height: 68 },
  });
