import { useTranslation } from 'react-i18next';
import { AppText, Card, Column, Row, SectionHeader } from '@/components/ui';
import { sumBy } from '@/domain/collections';
import type { ReadingScore } from '@/domain/harvest/growReport';
import { useFormatter } from '@/hooks/useFormatter';
import { BarRow } from './BarRow';
import { FigureValue } from './FigureValue';
import { ScoreRing } from './ScoreRing';

interface ReadingScoreCardProps {
  onTargetPct: number | null;
  scores: ReadingScore[];
}

export function ReadingScoreCard({
  onTargetPct,
  scores,
}: ReadingScoreCardProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return (
    <>
      <SectionHeader title={t('harvest.figures.onTargetPct')} />
      {onTargetPct === null ? (
        <Card>
          <AppText color="muted">{t('harvest.report.noReadings')}</AppText>
        </Card>
      ) : (
        <Card>
          <Row gap="lg">
            <ScoreRing scorePct={onTargetPct} />
            <Column accessible fill>
              <FigureValue
                variant="title"
                value={onTargetPct}
                quantity="percent"
              />
              <AppText variant="caption" color="muted">
                {t('journal.trend.onTarget', {
                  onTarget: formatNumber(
                    sumBy(scores, score => score.onTargetCount)
                  ),
                  total: formatNumber(
                    sumBy(scores, score => score.readingCount)
                  ),
                })}
              </AppText>
            </Column>
          </Row>
          {scores.map(({ metric, onTargetCount, readingCount }) => (
            <BarRow
              key={metric}
              label={t(`journal.trend.metrics.${metric}`)}
              value={readingCount > 0 ? onTargetCount : null}
              maxValue={readingCount}
              color="green"
              formatValue={count =>
                t('harvest.report.score', {
                  onTarget: formatNumber(count),
                  total: formatNumber(readingCount),
                })
              }
            />
          ))}
        </Card>
      )}
    </>
  );
}
