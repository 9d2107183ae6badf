import type { IconChipProps } from '@/components/ui';
import type { EntryType } from '@/domain/journal/entry';

export const ENTRY_APPEARANCE: Record<EntryType, IconChipProps> = {
  watering: { icon: 'water-outline', tone: 'blue' },
  feed: { icon: 'flask-outline', tone: 'blue' },
  climate: { icon: 'thermometer-outline', tone: 'red' },
  height: { icon: 'resize-outline', tone: 'green' },
  photo: { icon: 'camera-outline', tone: 'violet' },
  problem: { icon: 'bug-outline', tone: 'amber' },
  note: { icon: 'document-text-outline', tone: 'neutral' },
};
