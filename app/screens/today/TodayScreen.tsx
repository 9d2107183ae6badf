import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { SubscriptionBanner } from '@/components/billing/WriteGuard';
import { NoGrowsView } from '@/components/grows/NoGrowsView';
import { NotificationBanner } from '@/components/reminders/NotificationBanner';
import { DayCard } from '@/components/today/DayCard';
import { QueryView, Screen } from '@/components/ui';
import { useGrowStates } from '@/hooks/grows/useGrowQueries';
import { useContentPadding } from '@/hooks/useContentPadding';
import { SPACING } from '@/theme/metrics';

function GrowGap() {
  return <View style={styles.gap} />;
}

export function TodayScreen() {
  const navigation = useNavigation();
  const padding = useContentPadding();
  return (
    <Screen>
      <SubscriptionBanner />
      <NotificationBanner />
      <QueryView query={useGrowStates('active')}>
        {states =>
          states.length === 0 ? (
            <NoGrowsView />
          ) : (
            <FlashList
              data={states}
              keyExtractor={state => state.grow.id}
              renderItem={({ item }) => (
                <DayCard
                  state={item}
                  onOpenGrow={() =>
                    navigation.navigate('Grow', { growId: item.grow.id })
                  }
                />
              )}
              ItemSeparatorComponent={GrowGap}
              contentContainerStyle={padding}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ gap: { height: SPACING.xl } });
