import { use } from 'react';
import { Switch } from 'react-native-paper';
import { ListRow, type ListRowProps } from './ListRow';
import { ControlsDisabledContext } from './Touchable';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'leading'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const isDisabled = use(ControlsDisabledContext);
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          // The native switch ignores `aria-label`.
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
        />
      }
    />
  );
}
