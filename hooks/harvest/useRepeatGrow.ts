import { useNavigation } from '@react-navigation/native';
import { buildRepeatGrowPreset } from '@/domain/harvest/repeatGrowPreset';
import type { GrowState } from '@/domain/plan/dayPlan';
import { useToday } from '../useToday';

/** Returns a function that opens the editor of a new grow with the setup of `state`. */
export function useRepeatGrow(state: GrowState): () => void {
  const navigation = useNavigation();
  const today = useToday();
  return () =>
    navigation.navigate('GrowEditor', {
      preset: buildRepeatGrowPreset(state, today),
    });
}
