import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Column, Row, Sheet, Touchable } from '@/components/ui';
import { useStyles } from '@/contexts/AppThemeContext';
import type { DiagnosisDetails } from '@/database/diagnosis.repository';
import { useDiagnosisLabels } from '@/hooks/ai/useDiagnosisLabels';
import type { ThemeColors } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';
import { DiagnosisPhoto } from './DiagnosisPhoto';

interface DiagnosisHeadlineProps {
  diagnosis: DiagnosisDetails;
}

/** The photo, which opens larger, beside the most likely problem and its confidence. */
export function DiagnosisHeadline({ diagnosis }: DiagnosisHeadlineProps) {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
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
            <Row fill style={styles.track}>
              <View
                style={[styles.bar, { width: `${problem.confidence * 100}%` }]}
              />
            </Row>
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

const buildStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    photo: { borderRadius: RADIUS.control },
    track: { borderRadius: RADIUS.pill, backgroundColor: colors.border },
    bar: {
      height: 6,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.primary,
    },
  });
