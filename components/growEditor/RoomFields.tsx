import { useTranslation } from 'react-i18next';
import { LampField } from '@/components/catalog/LampField';
import { ControlledNumberField } from '@/components/forms/ControlledNumberField';
import { RoomSizeFields } from '@/components/roomEditor/RoomSizeFields';
import { Card, Row, SectionHeader } from '@/components/ui';
import { NUMBER_RULES } from '@/domain/limits';
import {
  useGrowFormControl,
  useGrowFormField,
} from '@/hooks/grows/useGrowFormField';
import { SourceLayoutSummary } from './SourceLayoutSummary';

export function RoomFields() {
  const { t } = useTranslation();
  const control = useGrowFormControl();
  const [setting] = useGrowFormField('setting');
  const [lamp, setLamp] = useGrowFormField('lamp');
  const [sourceLayout] = useGrowFormField('sourceLayout');

  return (
    <>
      <SectionHeader title={t(`growEditor.room.${setting}`)} />
      {sourceLayout ? (
        <SourceLayoutSummary
          layout={sourceLayout}
          isIndoor={setting === 'indoor'}
        />
      ) : (
        <Card>
          <RoomSizeFields setting={setting} />
          <Row gap="sm" align="flex-start">
            <ControlledNumberField
              fill
              control={control}
              name="potCount"
              rule={NUMBER_RULES.potCount}
              label={t('growEditor.potCount')}
            />
            <ControlledNumberField
              fill
              control={control}
              name="potVolumeL"
              rule={NUMBER_RULES.potVolume}
              label={t('growEditor.potVolume')}
            />
          </Row>
          {setting === 'indoor' && <LampField lamp={lamp} onChange={setLamp} />}
        </Card>
      )}
    </>
  );
}
