import type { ColorRole } from '@/theme/colors';

export function getColumnColor(columnIndex: number): ColorRole {
  return columnIndex === 0 ? 'primary' : 'accent';
}
