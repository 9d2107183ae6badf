import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Column,
  ControlsDisabledContext,
  Row,
  StatusChip,
  TextButton,
} from '@/components/ui';
import type { Entry } from '@/domain/journal/entry';
import { useFormatter } from '@/hooks/useFormatter';
import { joinDetails } from '@/locales/formatter';

const MAX_UNCOLLAPSED_DOSE_COUNT = 4;
const COLLAPSED_DOSE_COUNT = 2;

interface DoseChipsProps {
  doses: NonNullable<Entry['doses']>;
}

export function DoseChips({ doses }: DoseChipsProps) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = doses.length > MAX_UNCOLLAPSED_DOSE_COUNT;
  const visibleDoses =
    isCollapsible && !isExpanded ? doses.slice(0, COLLAPSED_DOSE_COUNT) : doses;

  return (
    <Column>
      <Row gap="sm" wrap>
        {visibleDoses.map(({ product, mlPerL }) => (
          <StatusChip
            key={product}
            tone="blue"
            label={joinDetails(product, formatQuantity(mlPerL, 'doseRate'))}
          />
        ))}
      </Row>
      {isCollapsible && (
        // A read-only entry can still be expanded.
        <ControlsDisabledContext value={false}>
          <Row>
            <TextButton
              label={
                isExpanded
                  ? t('journal.editor.showFewerDoses')
                  : t('journal.editor.showAllDoses', { total: doses.length })
              }
              onPress={() => setIsExpanded(!isExpanded)}
            />
          </Row>
        </ControlsDisabledContext>
      )}
    </Column>
  );
}
