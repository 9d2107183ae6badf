import {
  getGeneticsDurations,
  toGrowFormInput,
  type GrowFormInput,
} from '../grows/growForm';
import { MAX_NAME_LENGTH, MAX_POTS_PER_ROOM } from '../limits';
import { addDays, type LocalDate } from '../localDate';
import type { GrowState } from '../plan/dayPlan';
import { resolveStagePlan } from '../plan/progress';
import { buildStagePlan } from '../plan/stagePlan';
import { isPotPresent, type Pot } from '../room/room';
import { applyFloweringProposal } from '../weather/dayLength';

const SEQUENCE_SUFFIX = / \((\d{1,3})\)$/;

/** "Tent" becomes "Tent (2)", and "Tent (2)" becomes "Tent (3)". */
function buildNextName(name: string): string {
  const suffix = ` (${Number(SEQUENCE_SUFFIX.exec(name)?.[1] ?? 1) + 1})`;
  const nextName = name.replace(SEQUENCE_SUFFIX, '') + suffix;
  return nextName.length <= MAX_NAME_LENGTH ? nextName : name;
}

/** Returns the pots that last until the harvest, or every pot when none does. */
function listRepeatedPots({ grow, pots }: GrowState, today: LocalDate): Pot[] {
  const lastGrowingDate = addDays(resolveStagePlan(grow, today).drying, -1);
  const harvestedPots = pots.filter(pot => isPotPresent(pot, lastGrowingDate));
  return (harvestedPots.length > 0 ? harvestedPots : pots).slice(
    0,
    MAX_POTS_PER_ROOM
  );
}

/** The grow editor's starting values for a grow that repeats the setup of `state` from `today`. */
export function buildRepeatGrowPreset(
  state: GrowState,
  today: LocalDate
): GrowFormInput {
  const { grow, lamps } = state;
  const stagePlan = buildStagePlan(today, getGeneticsDurations(grow));
  return {
    ...toGrowFormInput(grow),
    name: buildNextName(grow.name),
    schedule: applyFloweringProposal(
      { stagePlan, confirmedStages: [] },
      grow,
      today
    ),
    sourceLayout: {
      room: grow.room,
      pots: listRepeatedPots(state, today),
      lamps,
    },
  };
}
