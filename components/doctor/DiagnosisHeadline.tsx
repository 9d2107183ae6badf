import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Column,
  Row,
  Sheet,
  Touchable,
  ValueBar,
} from '@/components/ui';
import type { DiagnosisDetails } from '@/database/ai/diagnosis.repository';
import { useDiagnosisLabels } from '@/hooks/ai/useDiagnosisLabels';
import { RADIUS } from '@/theme/metrics';
import { DiagnosisPhoto } from './DiagnosisPhoto';

interface DiagnosisHeadlineProps {
  diagnosis: DiagnosisDetails;
}

/** The photo, which opens larger, beside the most likely problem and its confidence. */
export function DiagnosisHeadline({ diagnosis }: DiagnosisHeadlineProps) {
  const { t } = useTranslation();
  const labels = useDiagnosisLabels(diagnosis);
  const [isPhotoOpen, setIsPhotoOpen] = useState(false);
  const { result } = diagnosis;
  const [problem] = result.problems;

  return (
    <Row gap="md">
      <Touchable
        aria-label={t('ai.diagnosis.viewPhoto')}
        onPress={() => setIsPhotoOpen(true)}
        style={styles.photo}
      >
        <DiagnosisPhoto isThumbnail diagnosis={diagnosis} />
      </Touchable>
      <Column fill>
        <AppText variant="overline" color="muted">
          {t(problem ? 'ai.diagnosis.mostLikely' : 'ai.diagnosis.result')}
        </AppText>
        <AppText
          variant="value"
          role="heading"
          color={result.outcome === 'healthy' ? 'green' : 'text'}
        >
          {labels.headline}
        </AppText>
        {problem && (
          <Row
            gap="sm"
            accessible
            role="progressbar"
            aria-label={t('ai.diagnosis.confidence')}
            aria-valuetext={labels.formatConfidence(problem)}
          >
            <Column fill>
              <ValueBar
                value={problem.confidence}
                maxValue={1}
                color="primary"
              />
            </Column>
            <AppText variant="label">
              {labels.formatConfidence(problem)}
            </AppText>
          </Row>
        )}
      </Column>
      {isPhotoOpen && (
        <Sheet
          title={t('ai.diagnosis.photoTitle')}
          onClose={() => setIsPhotoOpen(false)}
        >
          <DiagnosisPhoto diagnosis={diagnosis} />
        </Sheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  photo: { borderRadius: RADIUS.control },
});
