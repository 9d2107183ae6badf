import { useTranslation } from 'react-i18next';
import { AppText, Card, Column, Icon, Row } from '@/components/ui';
import type { DiagnosisDetails } from '@/database/ai/diagnosis.repository';
import { useDiagnosisLabels } from '@/hooks/ai/useDiagnosisLabels';
import { useFormatter } from '@/hooks/useFormatter';
import { joinDetails } from '@/locales/formatter';
import { DiagnosisPhoto } from './DiagnosisPhoto';

interface DiagnosisCardProps {
  diagnosis: DiagnosisDetails;
  onPress: () => void;
}

/** A past diagnosis in the list. */
export function DiagnosisCard({ diagnosis, onPress }: DiagnosisCardProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const labels = useDiagnosisLabels(diagnosis);
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <DiagnosisPhoto isThumbnail diagnosis={diagnosis} />
        <Column fill>
          <AppText variant="section">{labels.headline}</AppText>
          <AppText variant="caption" color="muted" numberOfLines={1}>
            {labels.subject}
          </AppText>
          <AppText variant="caption" color="muted">
            {joinDetails(
              formatDate(new Date(diagnosis.createdAt), 'full'),
              t(`common.stages.${diagnosis.stage}`)
            )}
          </AppText>
        </Column>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Row>
    </Card>
  );
}
