import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppScope } from '@/contexts/ScopeContext';
import { useEntitlement } from '../billing/useEntitlement';

/** Opens the screen of the notification that the user taps. */
export function useNotificationTap(): void {
  const { notifier } = useAppScope().adapters;
  const navigation = useNavigation();
  const hasSubscribed = useEntitlement().tier !== 'none';

  useEffect(() => {
    if (!hasSubscribed) return;
    return notifier.addTapListener(target => {
      if (target === 'inventory') navigation.navigate('Inventory');
      else navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
    });
  }, [notifier, navigation, hasSubscribed]);
}
