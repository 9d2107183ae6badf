import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, Touchable } from '@/components/ui';
import { useStyles } from '@/contexts/AppThemeContext';
import type { Photo } from '@/domain/photos/photo';
import { useFormatter } from '@/hooks/useFormatter';
import type { ThemeColors } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';
import { PhotoImage } from './PhotoImage';

interface PhotoThumbnailProps {
  photo: Photo;
  onPress: () => void;
  /** Makes the thumbnail a checkbox. */
  isSelected?: boolean | undefined;
  style?: StyleProp<ViewStyle>;
}

export function PhotoThumbnail({
  photo,
  onPress,
  isSelected,
  style,
}: PhotoThumbnailProps) {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const { formatDate } = useFormatter();
  const isCheckbox = isSelected !== undefined;
  return (
    <Touchable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-label={t('photos.label', { date: formatDate(photo.date, 'full') })}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.thumbnail, style]}
    >
      <PhotoImage photo={photo} />
      {isCheckbox && (
        <View style={[styles.checkbox, isSelected && styles.checked]}>
          {isSelected && <Icon name="checkmark" size={18} color="onAccent" />}
        </View>
      )}
    </Touchable>
  );
}

const buildStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    thumbnail: {
      aspectRatio: 1,
      borderRadius: RADIUS.control,
      overflow: 'hidden',
      backgroundColor: colors.neutralTint,
    },
    checkbox: {
      width: 26,
      height: 26,
      margin: SPACING.sm,
      alignSelf: 'flex-end',
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      borderWidth: 2,
      borderColor: colors.onHero,
      backgroundColor: colors.backdrop,
    },
    checked: { backgroundColor: colors.accent },
  });
