import {
  IconChip,
  ListRow,
  type IconChipProps,
  type ListRowProps,
} from '@/components/ui';

export interface SettingsRowProps
  extends Omit<ListRowProps, 'leading'>, Pick<IconChipProps, 'icon' | 'tone'> {}

export function SettingsRow({ icon, tone, ...rowProps }: SettingsRowProps) {
  return (
    <ListRow {...rowProps} leading={<IconChip icon={icon} tone={tone} />} />
  );
}
