import Papa from 'papaparse';
import type { JournalRow } from '@/database/backup/backup.repository';

const COLUMNS: Record<string, (row: JournalRow) => string | number | null> = {
  date: ({ entry }) => entry.date,
  logged_at_utc: ({ entry }) => new Date(entry.loggedAt).toISOString(),
  grow: row => row.growName,
  pot: row => row.potLabel,
  type: ({ entry }) => entry.type,
  volume_l: ({ entry }) => entry.volumeL,
  ph: ({ entry }) => entry.ph,
  ec_ms_cm: ({ entry }) => entry.ecIn,
  runoff_ph: ({ entry }) => entry.runoffPh,
  runoff_ec_ms_cm: ({ entry }) => entry.runoffEc,
  temperature_c: ({ entry }) => entry.tempC,
  humidity_pct: ({ entry }) => entry.rh,
  height_cm: ({ entry }) => entry.heightCm,
  doses_ml_per_l: ({ entry }) =>
    entry.doses?.map(dose => `${dose.product}: ${dose.mlPerL}`).join('; ') ??
    null,
  note: ({ entry }) => entry.note,
  photos: row => row.photoPaths,
};

/** Papa's default pattern misses a formula that contains a line break. */
const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r]/;

/** The byte order mark makes Excel read the file as UTF-8. */
export const JOURNAL_CSV_HEADER = `${Papa.BYTE_ORDER_MARK}${Object.keys(COLUMNS).join(',')}\r\n`;

export function formatJournalCsvRows(rows: JournalRow[]): string {
  const cells = rows.map(row =>
    Object.values(COLUMNS).map(getCell => getCell(row))
  );
  return `${Papa.unparse(cells, { escapeFormulae: FORMULA_PATTERN, quotes: cell => typeof cell === 'string' })}\r\n`;
}
