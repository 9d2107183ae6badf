import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ControlledNumberField } from '@/components/forms/ControlledNumberField';
import { AppText, Card, Row, SectionHeader } from '@/components/ui';
import type { Room } from '@/domain/room/room';
import { getPositionRules, type PositionInput } from '@/domain/room/roomForms';

interface PositionFieldsProps {
  room: Room;
}

/** Edits `position` of the enclosing form: the alternative to dragging. */
export function PositionFields({ room }: PositionFieldsProps) {
  const { t } = useTranslation();
  const { control } = useFormContext<{ position: PositionInput }>();
  const rules = getPositionRules(room);
  return (
    <>
      <SectionHeader title={t('room.position.title')} />
      <Card gap="sm">
        <Row gap="sm" align="flex-start">
          <ControlledNumberField
            fill
            control={control}
            name="position.xCm"
            rule={rules.xCm}
            label={t('room.position.fromLeft')}
          />
          <ControlledNumberField
            fill
            control={control}
            name="position.yCm"
            rule={rules.yCm}
            label={t('room.position.fromBack')}
          />
        </Row>
        <AppText variant="caption" color="muted">
          {t('room.position.hint')}
        </AppText>
      </Card>
    </>
  );
}
