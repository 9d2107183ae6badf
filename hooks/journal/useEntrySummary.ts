import { useTranslation } from 'react-i18next';
import { sumBy } from '@/domain/collections';
import { listBatchPotIds, type EntryBatch } from '@/domain/journal/entryBatch';
import { getMetricValue } from '@/domain/journal/trend';
import type { Pot } from '@/domain/room/room';
import { joinDetails } from '@/locales/formatter';
import { useFormatter } from '../useFormatter';

interface EntrySummary {
  /** "Feed · 4 pots" */
  title: string;
  /** "8.8 L · pH 6.4 · EC 1.2", then the runoff. */
  detailLines: string[];
}

/** With `potId`, the volume is that pot's share. */
export function useEntrySummary(
  batch: EntryBatch,
  pots: Pot[],
  potId: string | undefined
): EntrySummary {
  const { t } = useTranslation();
  const { formatDate, formatPhAndEc, formatPotName, formatQuantity } =
    useFormatter();
  const { tempC, rh, heightCm, previousHeight } = batch;

  function formatPots(): string | null {
    const potIds = listBatchPotIds(batch);
    if (potIds.length > 1)
      return t('common.potCount', { count: potIds.length });
    const pot = pots.find(({ id }) => id === potIds[0]);
    return pot ? formatPotName(pot) : null;
  }

  function formatVpd(): string | null {
    const vpd = getMetricValue(batch, 'vpd');
    if (vpd === null) return null;
    return vpd > 0
      ? t('journal.vpd', { value: formatQuantity(vpd, 'vpd') })
      : t('journal.condensationRisk');
  }

  function formatHeight(): string | null {
    if (heightCm === null) return null;
    const height = formatQuantity(heightCm, 'length');
    const gainCm = heightCm - (previousHeight?.heightCm ?? heightCm);
    if (!previousHeight || gainCm <= 0) return height;
    return t('journal.heightGain', {
      height,
      gain: formatQuantity(gainCm, 'length'),
      date: formatDate(previousHeight.date, 'short'),
    });
  }

  const volumesL = batch.entries
    .filter(entry => !potId || entry.potId === potId)
    .flatMap(entry => entry.volumeL ?? []);
  const details = joinDetails(
    volumesL.length > 0 &&
      formatQuantity(
        sumBy(volumesL, volumeL => volumeL),
        'volume'
      ),
    formatPhAndEc(batch.ph, batch.ecIn),
    tempC !== null && formatQuantity(tempC, 'temperature'),
    rh !== null && formatQuantity(rh, 'percent'),
    formatVpd(),
    formatHeight(),
    batch.type === 'photo' && t('photos.count', { count: batch.photos.length })
  );
  const runoff = formatPhAndEc(batch.runoffPh, batch.runoffEc);

  return {
    title: joinDetails(
      t(`journal.types.${batch.type}`),
      !potId && formatPots()
    ),
    detailLines: [
      details,
      runoff && t('journal.runoffSummary', { readings: runoff }),
    ].filter(Boolean),
  };
}
