import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import {
  applyFloweringProposal,
  proposeFloweringDate,
} from '@/domain/weather/dayLength';
import { useGrowFormField } from '@/hooks/grows/useGrowFormField';
import { useGrowFormSite } from '@/hooks/grows/useGrowFormSite';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';

/** Explains the flowering date of an outdoor grow, and offers it again once the plan differs. */
export function FloweringProposal() {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const site = useGrowFormSite();
  const [schedule, setSchedule] = useGrowFormField('schedule');
  const { stagePlan, confirmedStages } = schedule;
  const date = useMemo(
    () => proposeFloweringDate(stagePlan, site),
    [stagePlan, site]
  );
  if (
    !site.location ||
    !date ||
    date <= today ||
    confirmedStages.includes('flowering')
  )
    return null;

  return (
    <Notice
      tone="violet"
      icon="flower-outline"
      message={t('weather.proposal.message', {
        city: site.location.name,
        date: formatDate(date, 'full'),
      })}
      action={
        date === stagePlan.flowering
          ? undefined
          : {
              label: t('weather.proposal.apply'),
              onPress: () =>
                setSchedule(applyFloweringProposal(schedule, site, today)),
            }
      }
    />
  );
}
