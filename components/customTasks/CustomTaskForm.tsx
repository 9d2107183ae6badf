import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ControlledNumberField } from '@/components/forms/ControlledNumberField';
import { ControlledTextField } from '@/components/forms/ControlledTextField';
import { EditorForm } from '@/components/forms/EditorForm';
import { Card, ChoiceField, DateField } from '@/components/ui';
import {
  getLastTaskDate,
  type CustomTask,
} from '@/domain/customTasks/customTask';
import {
  buildCustomTaskFormSchema,
  TASK_INTERVAL_RULE,
  toCustomTaskFormInput,
  type CustomTaskFormInput,
  type CustomTaskFormValues,
} from '@/domain/customTasks/customTaskForm';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@/domain/limits';
import type { GrowState } from '@/domain/plan/dayPlan';
import { useSaveCustomTask } from '@/hooks/customTasks/useCustomTaskMutations';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useToday } from '@/hooks/useToday';
import { useUnitPreferences } from '@/hooks/useUnitPreferences';
import { TaskPotField } from './TaskPotField';

interface CustomTaskFormProps {
  state: GrowState;
  /** Null creates a task, starting from `preset`. */
  task: CustomTask | null;
  preset: CustomTaskFormInput;
}

export function CustomTaskForm({ state, task, preset }: CustomTaskFormProps) {
  const { t } = useTranslation();
  const today = useToday();
  const form = useForm<CustomTaskFormInput, unknown, CustomTaskFormValues>({
    resolver: zodResolver(buildCustomTaskFormSchema(useUnitPreferences())),
    defaultValues: task ? toCustomTaskFormInput(task) : preset,
    mode: 'onTouched',
  });
  const { control, formState } = form;
  const { field: potId } = useController({ control, name: 'potId' });
  const { field: date } = useController({ control, name: 'scheduledOn' });
  const { field: isRepeating } = useController({
    control,
    name: 'isRepeating',
  });
  const saveTask = useSaveCustomTask(
    state.grow.id,
    task,
    useDiscardGuard(formState.isDirty)
  );

  return (
    <EditorForm
      form={form}
      saveLabel={t('customTasks.form.save')}
      isSaved={saveTask.isSuccess}
      onSave={saveTask.mutate}
    >
      <Card>
        <ControlledTextField
          control={control}
          name="title"
          characterLimit={MAX_NAME_LENGTH}
          label={t('customTasks.form.title')}
          placeholder={t('customTasks.form.titlePlaceholder')}
        />
        <TaskPotField
          pots={state.pots}
          potId={potId.value}
          onChange={potId.onChange}
        />
      </Card>
      <Card>
        <DateField
          label={t('customTasks.form.dueDate')}
          value={date.value}
          minDate={today}
          maxDate={getLastTaskDate(state.grow, today)}
          onChange={date.onChange}
        />
        <ChoiceField
          label={t('customTasks.form.repetition')}
          options={[false, true]}
          getLabel={option =>
            t(option ? 'customTasks.form.repeating' : 'customTasks.once')
          }
          value={isRepeating.value}
          onChange={isRepeating.onChange}
        />
        {isRepeating.value && (
          <ControlledNumberField
            control={control}
            name="intervalDays"
            rule={TASK_INTERVAL_RULE}
            label={t('customTasks.form.interval')}
            hint={t('customTasks.form.intervalHint')}
            unitLabel={t('common.units.days')}
          />
        )}
      </Card>
      <Card>
        <ControlledTextField
          multiline
          control={control}
          name="note"
          characterLimit={MAX_NOTE_LENGTH}
          label={t('customTasks.form.note')}
          placeholder={t('common.optional')}
        />
      </Card>
    </EditorForm>
  );
}
