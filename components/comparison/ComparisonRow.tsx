import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Column, Row } from '@/components/ui';
import type { GrowReport } from '@/domain/harvest/growReport';
import { joinDetails } from '@/locales/formatter';

export interface ComparisonRowProps {
  label: string;
  reports: GrowReport[];
  /** Null reads "No data". */
  getText: (report: GrowReport) => string | null;
  /** Replaces the text on screen. Screen readers still get the text. */
  renderCell?: (report: GrowReport, columnIndex: number) => ReactNode;
}

export function ComparisonRow({
  label,
  reports,
  getText,
  renderCell,
}: ComparisonRowProps) {
  const { t } = useTranslation();
  const getCellText = (report: GrowReport) =>
    getText(report) ?? t('harvest.noData');
  return (
    <Column
      accessible
      aria-label={joinDetails(
        label,
        ...reports.map(
          report => `${report.state.grow.name}: ${getCellText(report)}`
        )
      )}
      gap="xs"
      style={styles.row}
    >
      <AppText variant="label" color="muted">
        {label}
      </AppText>
      <Row gap="xl" align="flex-start">
        {reports.map((report, index) => (
          <Column key={report.state.grow.id} fill gap="xs">
            {renderCell?.(report, index) ?? (
              <AppText>{getCellText(report)}</AppText>
            )}
          </Column>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: 10, paddingBottom: 12 },
});
