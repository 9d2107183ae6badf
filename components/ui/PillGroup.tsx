import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '@/theme/metrics';
import { Row } from './Layout';
import { Pill, type PillBadge } from './Pill';

export interface PillGroupProps<Value> {
  options: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
  getLabel: (value: Value) => string;
  getBadge?: (value: Value) => PillBadge;
  /** `choices` wraps, `tabs` scrolls sideways, and `filledTabs` first shares the screen's width. */
  layout?: 'choices' | 'tabs' | 'filledTabs';
}

export function PillGroup<Value>({
  options,
  value,
  onChange,
  getLabel,
  getBadge,
  layout = 'choices',
}: PillGroupProps<Value>) {
  const pills = options.map((option, index) => (
    <Pill
      key={index}
      role={layout === 'choices' ? 'radio' : 'tab'}
      fill={layout === 'filledTabs'}
      label={getLabel(option)}
      badge={getBadge?.(option)}
      isSelected={option === value}
      onPress={() => onChange(option)}
    />
  ));
  if (layout === 'choices')
    return (
      <Row wrap role="radiogroup" style={styles.choices}>
        {pills}
      </Row>
    );
  return (
    <ScrollView
      horizontal
      role="tablist"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.tabs}
    >
      {pills}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  choices: { columnGap: 6 },
  scroller: { flexGrow: 0, flexShrink: 0 },
  tabs: {
    flexGrow: 1,
    gap: 6,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
});
