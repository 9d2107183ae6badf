import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ControlledNumberField } from '@/components/forms/ControlledNumberField';
import { ControlledTextField } from '@/components/forms/ControlledTextField';
import { AppButton, ChoiceField, FormBody, Row, Sheet } from '@/components/ui';
import { MAX_NAME_LENGTH, NUMBER_RULES } from '@/domain/limits';
import { buildCustomLampSchema, estimatePpf } from '@/domain/room/lampForm';
import { LAMP_TECHNOLOGIES, type LampSpecification } from '@/domain/room/room';
import { useUnitPreferences } from '@/hooks/useUnitPreferences';

interface CustomLampSheetProps {
  lamp: LampSpecification;
  onSave: (lamp: LampSpecification) => void;
  onClose: () => void;
}

export function CustomLampSheet({
  lamp,
  onSave,
  onClose,
}: CustomLampSheetProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(buildCustomLampSchema(useUnitPreferences())),
    // An estimated PPF stays blank, so that it follows a change of power.
    defaultValues: {
      ...lamp,
      ppf: lamp.ppf === estimatePpf(lamp) ? null : lamp.ppf,
    },
    mode: 'onTouched',
  });
  const { field: technology } = useController({ control, name: 'technology' });

  return (
    <Sheet
      layout="form"
      title={t('catalog.customLamp.title')}
      onClose={onClose}
    >
      <FormBody
        footer={
          <AppButton
            label={t('catalog.customLamp.save')}
            onPress={handleSubmit(values => onSave(values))}
          />
        }
      >
        <ControlledTextField
          control={control}
          name="name"
          characterLimit={MAX_NAME_LENGTH}
          label={t('common.name')}
          placeholder={t('common.optional')}
        />
        <ChoiceField
          label={t('catalog.customLamp.technology')}
          options={LAMP_TECHNOLOGIES}
          getLabel={option => option.toUpperCase()}
          value={technology.value}
          onChange={technology.onChange}
        />
        <ControlledNumberField
          control={control}
          name="watts"
          rule={NUMBER_RULES.lampPower}
          label={t('catalog.customLamp.power')}
        />
        <ControlledNumberField
          control={control}
          name="ppf"
          rule={NUMBER_RULES.lampPpf}
          label={t('catalog.customLamp.ppf')}
          hint={t('catalog.customLamp.ppfHint')}
        />
        <Row gap="md" align="flex-start">
          <ControlledNumberField
            fill
            control={control}
            name="footprintWCm"
            rule={NUMBER_RULES.lampFootprint}
            label={t('catalog.customLamp.footprintWidth')}
          />
          <ControlledNumberField
            fill
            control={control}
            name="footprintDCm"
            rule={NUMBER_RULES.lampFootprint}
            label={t('catalog.customLamp.footprintDepth')}
          />
        </Row>
      </FormBody>
    </Sheet>
  );
}
