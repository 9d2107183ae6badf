import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ControlledNumberField } from '@/components/forms/ControlledNumberField';
import { AppText, Card, CollapsibleCard, Notice, Row } from '@/components/ui';
import type { EntryType } from '@/domain/journal/entry';
import {
  buildPlanSnapshot,
  getInflowTarget,
} from '@/domain/journal/entryBatch';
import type { EntryFormContext } from '@/domain/journal/entryForm';
import { NUMBER_RULES } from '@/domain/limits';
import type { LocalDate } from '@/domain/localDate';
import { useEntryFormControl } from '@/hooks/journal/useEntryFormControl';
import { DoseChips } from './DoseChips';
import { ReadingInput } from './ReadingInput';

interface WateringFieldsProps {
  context: EntryFormContext;
  type: EntryType;
  date: LocalDate;
}

export function WateringFields({ context, type, date }: WateringFieldsProps) {
  const { t } = useTranslation();
  const control = useEntryFormControl();
  const { errors, isSubmitting } = useFormState({ control });
  const volumes = useWatch({ control, name: 'volumes' });
  const { state, batch, today } = context;
  const { doses, targets } = buildPlanSnapshot(
    state.grow,
    { type, date },
    today,
    batch
  );
  const hasStoredRunoff = (batch?.runoffPh ?? batch?.runoffEc ?? null) !== null;
  const hasRunoffError = !!(errors.runoffPh ?? errors.runoffEc);

  function getVolumeLabel(potIds: string[]): string {
    if (volumes.length === 1)
      return t(
        potIds.length > 1
          ? 'journal.editor.volumePerPot'
          : 'journal.editor.volume'
      );
    const labels = state.pots
      .filter(pot => potIds.includes(pot.id))
      .map(pot => pot.label);
    return t('journal.editor.volumeOfPots', {
      labels: labels.join(', '),
      count: labels.length,
    });
  }

  if (volumes.length === 0)
    return <Notice message={t('journal.editor.needsPot')} />;
  return (
    <>
      <Card>
        <AppText variant="overline" color="muted">
          {t('journal.editor.goingIn')}
        </AppText>
        {volumes.map(({ potIds, volumeL }, index) => (
          <ControlledNumberField
            key={index}
            control={control}
            name={`volumes.${index}.volumeL`}
            rule={NUMBER_RULES.waterVolume}
            label={getVolumeLabel(potIds)}
            hint={
              !batch && typeof volumeL === 'number'
                ? t('journal.editor.plannedVolume')
                : undefined
            }
          />
        ))}
        <Row gap="md" align="flex-start">
          <ReadingInput name="ph" target={getInflowTarget(targets, 'ph')} />
          <ReadingInput name="ecIn" target={getInflowTarget(targets, 'ecIn')} />
        </Row>
        {doses && doses.length > 0 && <DoseChips doses={doses} />}
      </Card>
      <CollapsibleCard
        title={t('journal.editor.runoff')}
        summary={t('common.optional')}
        shouldOpen={(hasStoredRunoff || hasRunoffError) && !isSubmitting}
      >
        <Row gap="md" align="flex-start">
          <ReadingInput name="runoffPh" />
          <ReadingInput name="runoffEc" />
        </Row>
      </CollapsibleCard>
    </>
  );
}
