import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppScope } from '@/contexts/ScopeContext';
import { useEntitlement } from '../billing/useEntitlement';

/** Opens Today when the user taps a reminder. */
export function useReminderTap(): void {
  const { notifier } = useAppScope().adapters;
  const navigation = useNavigation();
  const hasSubscribed = useEntitlement().tier !== 'none';

  useEffect(() => {
    if (!hasSubscribed) return;
    return notifier.addTapListener(() =>
      navigation.navigate('Tabs', { screen: 'Today' }, { pop: true })
    );
  }, [notifier, navigation, hasSubscribed]);
}
