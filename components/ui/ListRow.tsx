import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorRole } from '@/theme/colors';
import { CONTROL_HEIGHT, SPACING } from '@/theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string | undefined;
  titleColor?: ColorRole;
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`; null shows nothing. */
  trailing?: ReactNode;
  onPress?: (() => void) | undefined;
  /** Makes the row one option of a single choice. */
  isSelected?: boolean;
}

export function ListRow({
  title,
  subtitle,
  titleColor = 'text',
  leading,
  trailing,
  onPress,
  isSelected,
}: ListRowProps) {
  const isOption = isSelected !== undefined;
  const content = (
    <>
      {leading}
      <Column fill>
        <AppText variant="bodyStrong" color={titleColor}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="muted">
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;

  return (
    <Touchable
      role={isOption ? 'radio' : 'button'}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      {isOption && (
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? 'primary' : 'muted'}
        />
      )}
      {!isOption && trailing === undefined && (
        <Icon name="chevron-forward" size={18} color="muted" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: CONTROL_HEIGHT,
    paddingVertical: 10,
  },
});
