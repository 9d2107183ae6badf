import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, LoadingView, TextButton } from '@/components/ui';
import { useStyles } from '@/contexts/AppThemeContext';
import type { Photo } from '@/domain/photos/photo';
import {
  usePhotoDisplayUri,
  usePhotoRecovery,
} from '@/hooks/photos/usePhotoQueries';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { hasErrorCode } from '@/services/errors';
import type { ThemeColors } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';

interface PhotoImageProps {
  photo: Photo;
  /** Shows the whole photo, rather than a thumbnail cropped to the parent. */
  isFullSize?: boolean;
  /** Replaces the placeholder for a missing file. */
  fallback?: ReactNode;
}

/** Fills its parent. When the file is missing, it fetches the cloud copy. */
export function PhotoImage({
  photo,
  isFullSize = false,
  fallback,
}: PhotoImageProps) {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const getErrorMessage = useErrorMessage();
  const [missingPhotoId, setMissingPhotoId] = useState<string>();
  const isMissing = missingPhotoId === photo.id;
  const { isSuccess, error, refetch } = usePhotoRecovery(photo, isMissing);
  const uri = usePhotoDisplayUri(isFullSize ? photo.path : photo.thumbnailPath);

  if (!isMissing || isSuccess)
    return (
      <Image
        source={uri}
        recyclingKey={photo.id}
        contentFit={isFullSize ? 'contain' : 'cover'}
        // A disk cache would keep a copy after the photo is deleted.
        cachePolicy="memory"
        // Zooming needs every pixel.
        allowDownscaling={!isFullSize}
        pointerEvents="none"
        onError={() => setMissingPhotoId(photo.id)}
        style={StyleSheet.absoluteFill}
      />
    );
  if (fallback) return fallback;

  const hasNoCopy = hasErrorCode(error, 'photo_not_found');
  return (
    <View style={[StyleSheet.absoluteFill, styles.placeholder]}>
      {error ? (
        <Icon
          name={hasNoCopy ? 'image-outline' : 'cloud-offline-outline'}
          size={28}
          color="muted"
        />
      ) : (
        <LoadingView />
      )}
      {error && isFullSize && (
        <>
          <AppText color="muted" align="center">
            {hasNoCopy ? t('photos.missing') : getErrorMessage(error)}
          </AppText>
          {!hasNoCopy && (
            <TextButton label={t('common.retry')} onPress={refetch} />
          )}
        </>
      )}
    </View>
  );
}

const buildStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    placeholder: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.sm,
      padding: SPACING.md,
      backgroundColor: colors.neutralTint,
    },
  });
