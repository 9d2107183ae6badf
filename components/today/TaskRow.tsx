import { WriteGuard } from '@/components/billing/WriteGuard';
import {
  CheckCircle,
  Column,
  IconChip,
  ListRow,
  Row,
  type IconChipProps,
} from '@/components/ui';

interface TaskRowProps {
  title: string;
  subtitle: string | undefined;
  appearance: IconChipProps;
  isAnswered: boolean;
  /** Absent on any day but today. */
  onToggle: (() => void) | undefined;
  onPress: () => void;
}

export function TaskRow({
  title,
  subtitle,
  appearance,
  isAnswered,
  onToggle,
  onPress,
}: TaskRowProps) {
  return (
    <Row gap="md">
      {(onToggle || isAnswered) && (
        <WriteGuard>
          <CheckCircle
            label={title}
            isChecked={isAnswered}
            onPress={onToggle}
          />
        </WriteGuard>
      )}
      <Column fill>
        <ListRow
          title={title}
          titleColor={isAnswered ? 'muted' : 'text'}
          subtitle={subtitle}
          trailing={isAnswered ? null : <IconChip {...appearance} />}
          onPress={onPress}
        />
      </Column>
    </Row>
  );
}
