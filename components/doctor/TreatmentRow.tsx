import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Column, Row, StatusChip } from '@/components/ui';
import type { Treatment } from '@/domain/ai/diagnosis';
import { useFormatter } from '@/hooks/useFormatter';
import { joinDetails } from '@/locales/formatter';

const STATUS_APPEARANCE = {
  authorized: { tone: 'green', icon: 'checkmark' },
  not_authorized: { tone: 'red', icon: 'close' },
  unknown: { tone: 'neutral', icon: 'help' },
} as const;

interface TreatmentRowProps {
  treatment: Treatment;
}

export function TreatmentRow({
  treatment: { name, status, scope, sourceDate },
}: TreatmentRowProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const source = joinDetails(
    status !== 'unknown' &&
      scope &&
      t(`ai.diagnosis.scopes.${status}.${scope}`),
    // `sourceDate` is `YYYY-MM` or `YYYY`.
    sourceDate?.includes('-')
      ? formatDate(`${sourceDate}-01`, 'month')
      : sourceDate
  );
  return (
    <Row gap="sm" accessible>
      <Column fill>
        <AppText>{name}</AppText>
        {source ? (
          <AppText variant="caption" color="muted">
            {source}
          </AppText>
        ) : null}
      </Column>
      <Row style={styles.badge}>
        <StatusChip
          {...STATUS_APPEARANCE[status]}
          label={t(`ai.diagnosis.statuses.${status}`)}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ badge: { maxWidth: '50%' } });
