import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PhotoSourceSheet } from '@/components/photos/PhotoSourceSheet';
import { Row, StatusChip, Touchable } from '@/components/ui';
import type { PhotoDraft } from '@/domain/photos/photo';
import { RADIUS, SPACING } from '@/theme/metrics';
import { FILE_FIELD_HEIGHT, FileField, type FileFieldProps } from './FileField';

interface SinglePhotoFieldProps extends Pick<FileFieldProps, 'label' | 'hint'> {
  value: PhotoDraft | null;
  onChange: (photo: PhotoDraft | null) => void;
  isInvalid: boolean;
}

export function SinglePhotoField({
  value,
  onChange,
  isInvalid,
  ...fieldProps
}: SinglePhotoFieldProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = () => setIsSheetOpen(true);
  return (
    <>
      {value ? (
        <Touchable
          aria-label={t('ai.changePhoto')}
          onPress={openSheet}
          style={styles.preview}
        >
          <Image
            source={value.uri}
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
          <Row justify="flex-end">
            <StatusChip
              tone="primary"
              icon="camera"
              label={t('ai.changePhoto')}
            />
          </Row>
        </Touchable>
      ) : (
        <FileField
          {...fieldProps}
          icon="camera-outline"
          error={isInvalid ? t('ai.photoRequired') : undefined}
          onPress={openSheet}
        />
      )}
      {isSheetOpen && (
        <PhotoSourceSheet
          maxCount={1}
          onPicked={([photo]) => onChange(photo ?? null)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  preview: {
    height: FILE_FIELD_HEIGHT,
    justifyContent: 'flex-end',
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
});
