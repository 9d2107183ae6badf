import { getPosition, getTimes } from 'suncalc';
import type { Grow, GrowLocation } from '../grows/grow';
import {
  addDays,
  countDaysBetween,
  getLaterDate,
  type LocalDate,
} from '../localDate';
import {
  getDefaultDurations,
  moveStageStart,
  type StagePlan,
  type StageSchedule,
} from '../plan/stagePlan';

/** The fields that decide whether day length starts flowering. */
export type GrowSite = Pick<Grow, 'setting' | 'photoperiod' | 'location'>;

const MS_PER_HOUR = 3_600_000;
const DEGREES_PER_HOUR = 15;
const FLOWERING_DAY_LENGTH_HOURS = 14.5;
/** Where the longest day is shorter, plants flower as soon as they are mature. */
const MIN_SOLSTICE_DAY_LENGTH_HOURS = 14;
const MIN_DAYS_AFTER_SOLSTICE = 35;

/** Returns the hours from sunrise to sunset: 24 in polar day, 0 in polar night. */
export function calculateDayLengthHours(
  { latitude, longitude }: GrowLocation,
  date: LocalDate
): number {
  const localNoon = new Date(
    Date.parse(date) + (12 - longitude / DEGREES_PER_HOUR) * MS_PER_HOUR
  );
  const { sunrise, sunset } = getTimes(localNoon, latitude, longitude);
  if (sunrise && sunset)
    return (sunset.getTime() - sunrise.getTime()) / MS_PER_HOUR;
  return getPosition(localNoon, latitude, longitude).altitude > 0 ? 24 : 0;
}

function findNearestSummerSolstice(
  { latitude }: GrowLocation,
  date: LocalDate
): LocalDate {
  const year = new Date(date).getUTCFullYear();
  const countDaysFromDate = (solstice: LocalDate) =>
    Math.abs(countDaysBetween(date, solstice));
  return [year - 1, year, year + 1]
    .map(candidateYear => `${candidateYear}-${latitude < 0 ? '12' : '06'}-21`)
    .reduce((nearest, solstice) =>
      countDaysFromDate(solstice) < countDaysFromDate(nearest)
        ? solstice
        : nearest
    );
}

function getDefaultFloweringDate(
  plan: StagePlan,
  { photoperiod }: GrowSite
): LocalDate {
  return addDays(
    plan.vegetative,
    getDefaultDurations(photoperiod, null).vegetative
  );
}

/** Returns null unless `site` is an outdoor photoperiod grow with a location. */
export function proposeFloweringDate(
  plan: StagePlan,
  site: GrowSite
): LocalDate | null {
  const { setting, photoperiod, location } = site;
  if (setting !== 'outdoor' || photoperiod !== 'photo' || !location)
    return null;

  const defaultDate = getDefaultFloweringDate(plan, site);
  const solstice = findNearestSummerSolstice(location, plan.germination);
  if (
    calculateDayLengthHours(location, solstice) < MIN_SOLSTICE_DAY_LENGTH_HOURS
  )
    return defaultDate;

  let firstShortDay = addDays(solstice, MIN_DAYS_AFTER_SOLSTICE);
  while (
    calculateDayLengthHours(location, firstShortDay) >
    FLOWERING_DAY_LENGTH_HOURS
  )
    firstShortDay = addDays(firstShortDay, 1);
  return getLaterDate(firstShortDay, defaultDate);
}

/** Moves an unconfirmed start of flowering. One that lies ahead stays ahead, and none becomes confirmed. */
function planFloweringStart(
  schedule: StageSchedule,
  date: LocalDate,
  today: LocalDate
): StageSchedule {
  if (schedule.confirmedStages.includes('flowering')) return schedule;
  const startDate =
    schedule.stagePlan.flowering > today
      ? getLaterDate(date, addDays(today, 1))
      : date;
  return {
    ...schedule,
    stagePlan: moveStageStart(schedule, 'flowering', startDate, today)
      .stagePlan,
  };
}

/** Starts flowering on the proposed date, where `site` has one. */
export function applyFloweringProposal(
  schedule: StageSchedule,
  site: GrowSite,
  today: LocalDate
): StageSchedule {
  const date = proposeFloweringDate(schedule.stagePlan, site);
  return date ? planFloweringStart(schedule, date, today) : schedule;
}

/** Follows the proposal for `next`. Without one, a date proposed for `previous` returns to the default. */
export function rescheduleForSite(
  schedule: StageSchedule,
  previous: GrowSite,
  next: GrowSite,
  today: LocalDate
): StageSchedule {
  const { stagePlan } = schedule;
  const wasProposed =
    stagePlan.flowering === proposeFloweringDate(stagePlan, previous);
  const date =
    proposeFloweringDate(stagePlan, next) ??
    (wasProposed ? getDefaultFloweringDate(stagePlan, next) : null);
  return date ? planFloweringStart(schedule, date, today) : schedule;
}
