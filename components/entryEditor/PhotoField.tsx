import { Image } from 'expo-image';
import { useState, type PropsWithChildren } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PhotoImage } from '@/components/photos/PhotoImage';
import { PhotoSourceSheet } from '@/components/photos/PhotoSourceSheet';
import {
  AppText,
  FieldFrame,
  Icon,
  iconButtonStyles,
  Row,
  Touchable,
} from '@/components/ui';
import { useStyles } from '@/contexts/AppThemeContext';
import { useAppScope } from '@/contexts/ScopeContext';
import { MAX_PHOTOS_PER_ENTRY } from '@/domain/limits';
import type { Photo, PhotoDraft } from '@/domain/photos/photo';
import { useEntryFormControl } from '@/hooks/journal/useEntryFormControl';
import { discardPhotoDrafts } from '@/services/photos/photoDraft.service';
import type { ThemeColors } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';

interface RemovableTileProps extends PropsWithChildren {
  index: number;
  onRemove: () => void;
}

function RemovableTile({ index, onRemove, children }: RemovableTileProps) {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.tile}>
      {children}
      <Touchable
        aria-label={t('photos.remove', { number: index + 1 })}
        onPress={onRemove}
        style={[iconButtonStyles.button, styles.removeButton]}
      >
        <View style={styles.removeIcon}>
          <Icon name="close" size={16} color="onHero" />
        </View>
      </Touchable>
    </View>
  );
}

interface PhotoFieldProps {
  storedPhotos: Photo[];
  isSheetInitiallyOpen: boolean;
}

export function PhotoField({
  storedPhotos,
  isSheetInitiallyOpen,
}: PhotoFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const scope = useAppScope();
  const control = useEntryFormControl();
  const { field: drafts, fieldState } = useController({
    control,
    name: 'newPhotos',
  });
  const { field: removedIds } = useController({
    control,
    name: 'removedPhotoIds',
  });
  const [isSheetOpen, setIsSheetOpen] = useState(isSheetInitiallyOpen);
  const keptPhotos = storedPhotos.filter(
    photo => !removedIds.value.includes(photo.id)
  );
  const remainingCount =
    MAX_PHOTOS_PER_ENTRY - keptPhotos.length - drafts.value.length;

  function removeDraft(draft: PhotoDraft): void {
    drafts.onChange(drafts.value.filter(({ uri }) => uri !== draft.uri));
    void discardPhotoDrafts(scope, [draft]);
  }

  return (
    <FieldFrame
      label={t('photos.title')}
      isLabelHidden
      error={fieldState.error && t('journal.editor.needsPhoto')}
    >
      <Row gap="sm" wrap align="stretch">
        {keptPhotos.map((photo, index) => (
          <RemovableTile
            key={photo.id}
            index={index}
            onRemove={() =>
              removedIds.onChange([...removedIds.value, photo.id])
            }
          >
            <PhotoImage photo={photo} />
          </RemovableTile>
        ))}
        {drafts.value.map((draft, index) => (
          <RemovableTile
            key={draft.uri}
            index={keptPhotos.length + index}
            onRemove={() => removeDraft(draft)}
          >
            <Image
              source={scope.adapters.fileStorage.getDisplayUri(
                draft.thumbnailUri
              )}
              cachePolicy="memory"
              style={StyleSheet.absoluteFill}
            />
          </RemovableTile>
        ))}
        {remainingCount > 0 && (
          <Touchable
            aria-label={t('photos.add')}
            onPress={() => setIsSheetOpen(true)}
            style={styles.addButton}
          >
            <Icon name="camera-outline" size={22} color="primary" />
            <AppText variant="label" color="primary">
              {t('photos.add')}
            </AppText>
          </Touchable>
        )}
      </Row>
      {isSheetOpen && (
        <PhotoSourceSheet
          maxCount={remainingCount}
          onPicked={picked => drafts.onChange([...drafts.value, ...picked])}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const buildStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    tile: {
      width: 96,
      height: 96,
      borderRadius: RADIUS.control,
      overflow: 'hidden',
    },
    removeButton: { alignSelf: 'flex-end' },
    removeIcon: {
      padding: SPACING.xs,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.backdrop,
    },
    addButton: {
      flexGrow: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.sm,
      padding: 14,
      borderRadius: RADIUS.control,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.muted,
    },
  });
