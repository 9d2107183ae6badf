import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { PotFilter } from '@/components/journal/PotFilter';
import { Row } from '@/components/ui';
import type { GrowState } from '@/domain/plan/dayPlan';
import { useNewestPhoto } from '@/hooks/photos/usePhotoQueries';
import { SPACING } from '@/theme/metrics';
import { Gallery } from './Gallery';

interface PhotosSectionProps {
  state: GrowState;
}

export function PhotosSection({ state: { grow, pots } }: PhotosSectionProps) {
  const [potId, setPotId] = useState<string>();
  const hasPhotos = useNewestPhoto(grow.id) !== null;
  return (
    <>
      {hasPhotos && pots.length > 1 && (
        <Row style={styles.filters}>
          <PotFilter pots={pots} potId={potId} onChange={setPotId} />
        </Row>
      )}
      <Gallery grow={grow} potId={potId} />
    </>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SPACING.lg },
});
