import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SubscriptionBanner } from '@/components/billing/SubscriptionBanner';
import { WriteGuard } from '@/components/billing/WriteGuard';
import { ControlledTextField } from '@/components/forms/ControlledTextField';
import { AppButton, Card, FormBody, Row, ScreenHeader } from '@/components/ui';
import { useAppScope } from '@/contexts/ScopeContext';
import type { EntryType } from '@/domain/journal/entry';
import { isWateringType, type EntryTime } from '@/domain/journal/entryBatch';
import {
  buildEntryFormInput,
  buildEntryFormSchema,
  buildVolumeGroups,
  type EntryFormContext,
  type EntryFormInput,
} from '@/domain/journal/entryForm';
import { MAX_NOTE_LENGTH } from '@/domain/limits';
import { getClimateTargets } from '@/domain/plan/dayPlan';
import { getStageAtDate, resolveStagePlan } from '@/domain/plan/progress';
import { isPotPresent } from '@/domain/room/room';
import {
  useDeleteEntry,
  useSaveEntry,
} from '@/hooks/journal/useEntryMutations';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useUnitPreferences } from '@/hooks/useUnitPreferences';
import { discardPhotoDrafts } from '@/services/photos/photoDraft.service';
import { EntryTimeButton } from './EntryTimeButton';
import { EntryTypeGrid } from './EntryTypeGrid';
import { PhotoField } from './PhotoField';
import { PotSelector } from './PotSelector';
import { ReadingInput } from './ReadingInput';
import { WateringFields } from './WateringFields';

interface EntryFormProps {
  context: EntryFormContext;
  preset: Pick<EntryFormInput, 'type' | 'potIds'>;
}

export function EntryForm({ context, preset }: EntryFormProps) {
  const { t } = useTranslation();
  const scope = useAppScope();
  const { batch, today } = context;
  const { grow, pots } = context.state;
  const storedPhotos = batch?.photos ?? [];
  const form = useForm({
    resolver: zodResolver(
      buildEntryFormSchema(useUnitPreferences(), storedPhotos.length)
    ),
    defaultValues: buildEntryFormInput(context, preset),
    mode: 'onTouched',
  });
  const { control, getValues, setValue } = form;
  const [type, potIds, time] = useWatch({
    control,
    name: ['type', 'potIds', 'time'],
  });
  const date = time?.date ?? today;
  const climate = getClimateTargets(
    grow,
    getStageAtDate(resolveStagePlan(grow, today), date)
  );
  const closeEditor = useDiscardGuard(form.formState.isDirty);
  const saveEntry = useSaveEntry(closeEditor);
  const deleteEntry = useDeleteEntry(closeEditor);
  const isClosing = saveEntry.isSuccess || deleteEntry.isSuccess;

  useEffect(
    () => () => void discardPhotoDrafts(scope, getValues('newPhotos')),
    [scope, getValues]
  );

  function changeType(newType: EntryType): void {
    // Choosing a type for a new entry is not yet something to lose.
    setValue('type', newType, { shouldDirty: batch !== null });
    form.clearErrors();
  }

  function changeSelection(
    newPotIds: string[],
    newTime: EntryTime | null
  ): void {
    setValue('potIds', newPotIds, { shouldDirty: true });
    setValue('time', newTime, { shouldDirty: true });
    setValue('volumes', buildVolumeGroups(context, getValues()));
  }

  return (
    <FormProvider {...form}>
      <ScreenHeader
        isModal
        title={t(batch ? 'journal.editor.edit' : 'journal.editor.new')}
      >
        <WriteGuard>
          <View style={styles.time}>
            <EntryTimeButton
              value={time}
              onChange={newTime => changeSelection(potIds, newTime)}
            />
          </View>
        </WriteGuard>
      </ScreenHeader>
      <SubscriptionBanner />
      <WriteGuard>
        <FormBody
          footer={
            <AppButton
              label={t('journal.editor.save')}
              isLoading={saveEntry.isPending}
              isDisabled={isClosing}
              onPress={form.handleSubmit(values =>
                saveEntry.mutate({
                  ...values,
                  growId: grow.id,
                  batchId: batch?.batchId,
                })
              )}
            />
          }
        >
          <EntryTypeGrid value={type} onChange={changeType} />
          <PotSelector
            pots={pots.filter(
              pot => isPotPresent(pot, date) || potIds.includes(pot.id)
            )}
            isPerPot={isWateringType(type)}
            potIds={potIds}
            onChange={newPotIds => changeSelection(newPotIds, time)}
          />
          {isWateringType(type) && (
            <WateringFields context={context} type={type} date={date} />
          )}
          {type === 'climate' && (
            <Card>
              <Row gap="md" align="flex-start">
                <ReadingInput name="tempC" target={climate?.tempC} />
                <ReadingInput name="rh" target={climate?.rh} />
              </Row>
            </Card>
          )}
          {type === 'height' && (
            <Card>
              <Row>
                <ReadingInput name="heightCm" />
              </Row>
            </Card>
          )}
          <PhotoField
            storedPhotos={storedPhotos}
            isSheetInitiallyOpen={!batch && preset.type === 'photo'}
          />
          <ControlledTextField
            multiline
            isLabelHidden
            control={control}
            name="note"
            label={t('journal.editor.note')}
            placeholder={t(
              type === 'problem'
                ? 'journal.editor.problemPlaceholder'
                : 'journal.editor.notePlaceholder'
            )}
            characterLimit={MAX_NOTE_LENGTH}
          />
          {batch && (
            <AppButton
              variant="destructive"
              icon="trash-outline"
              label={t('journal.editor.delete')}
              isDisabled={isClosing || saveEntry.isPending}
              onPress={() => deleteEntry.mutate(batch.batchId)}
            />
          )}
        </FormBody>
      </WriteGuard>
    </FormProvider>
  );
}

const styles = StyleSheet.create({ time: { marginRight: 10 } });
