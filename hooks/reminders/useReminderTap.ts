import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppScope } from '@/contexts/ScopeContext';

/** Opens Today when the user taps a reminder. */
export function useReminderTap(): void {
  const { notifier } = useAppScope().adapters;
  const navigation = useNavigation();
  useEffect(
    () =>
      notifier.addTapListener(() =>
        navigation.navigate('Tabs', { screen: 'Today' }, { pop: true })
      ),
    [notifier, navigation]
  );
}
