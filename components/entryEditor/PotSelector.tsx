import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Pill } from '@/components/ui';
import { toggleItem } from '@/domain/collections';
import type { Pot } from '@/domain/room/room';
import { useFormatter } from '@/hooks/useFormatter';

interface PotSelectorProps {
  pots: Pot[];
  /** Whether an empty selection means every pot, rather than the grow as a whole. */
  isPerPot: boolean;
  potIds: string[];
  onChange: (potIds: string[]) => void;
}

export function PotSelector({
  pots,
  isPerPot,
  potIds,
  onChange,
}: PotSelectorProps) {
  const { t } = useTranslation();
  const { formatPotName } = useFormatter();
  return (
    <ScrollView
      nestedScrollEnabled
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.pills}
    >
      <Pill
        label={t(isPerPot ? 'journal.allPots' : 'journal.wholeGrow')}
        isSelected={potIds.length === 0}
        onPress={() => onChange([])}
      />
      {pots.map(pot => (
        <Pill
          key={pot.id}
          label={formatPotName(pot)}
          isSelected={potIds.includes(pot.id)}
          onPress={() => onChange(toggleItem(potIds, pot.id))}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Three and a half rows, so that a large room shows that it scrolls.
  scroller: { maxHeight: 154, marginVertical: -4 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
