import { pickerFrom, seededRandom } from '@/utils/seeded-random';

export type Budget = { room: number };

/** A run as the search sees it: what it earns, what it uses of each week, and what it excludes. */
export type Choice = {
  value: number;
  tieBreak: number;
  studioId: string;
  distanceKm: number;
  uses: { budget: Budget; amount: number }[];
  rivals: Choice[];
  chosen: boolean;
  blockers: number;
};

const ROUNDS_PER_CHOICE = 100;
const MAX_ROUNDS = 3000;
const ROUNDS_PER_PAUSE = 50;
const REFILL_ORDERS = 16;
/** How much worse a plan the search will step through at first, as a share of the best so far. */
const TOLERANCE = 0.04;

// The loops in the next two functions are indexed because phones interpret them, and iterators triple their cost.
function setChosen(choice: Choice, chosen: boolean) {
  const step = chosen ? 1 : -1;
  const { uses, rivals } = choice;
  choice.chosen = chosen;
  for (let index = 0, use; (use = uses[index]); index++) use.budget.room -= step * use.amount;
  for (let index = 0, rival; (rival = rivals[index]); index++) rival.blockers += step;
}

function fullWeek({ uses }: Choice) {
  for (let index = 0, use; (use = uses[index]); index++) if (use.amount > use.budget.room) return use.budget;
  return null;
}

function refill(plan: Choice[], order: Choice[]) {
  for (let index = 0, choice; (choice = order[index]); index++) {
    if (choice.blockers > 0 || choice.chosen || fullWeek(choice)) continue;
    setChosen(choice, true);
    plan.push(choice);
  }
  return plan;
}

/** Adds a choice, dropping its rivals and then others at random until every week has room. */
function forceIn(plan: Choice[], newcomer: Choice, pick: <Item>(items: Item[]) => Item | undefined) {
  for (const rival of newcomer.rivals) if (rival.chosen) setChosen(rival, false);
  for (let week; (week = fullWeek(newcomer));) {
    const full = week;
    const dropped = pick(
      plan.filter((choice) => choice.chosen && choice.uses.some((use) => use.budget === full)),
    );
    if (!dropped) throw new Error('A run must fit the cap alone');
    setChosen(dropped, false);
  }
  const kept = plan.filter((choice) => choice.chosen);
  setChosen(newcomer, true);
  return [...kept, newcomer];
}

function goBack(from: Choice[], to: Choice[]) {
  for (const choice of from) if (!to.includes(choice)) setChosen(choice, false);
  for (const choice of to) if (!choice.chosen) setChosen(choice, true);
}

const minutesOf = (plan: Choice[]) => plan.reduce((sum, choice) => sum + choice.value, 0);
const studiosOf = (plan: Choice[]) => new Set(plan.map((choice) => choice.studioId)).size;
const distanceOf = (plan: Choice[]) => plan.reduce((sum, choice) => sum + choice.distanceKm, 0);
const isSimpler = (a: Choice[], b: Choice[]) =>
  (studiosOf(a) - studiosOf(b) || distanceOf(a) - distanceOf(b)) < 0;

/** Starts from largest first, then keeps forcing one run in and refilling. Yields so that callers can pause. */
export function* searchPlan(choices: Choice[]): Generator<void, Choice[]> {
  const random = seededRandom(1);
  const pick = pickerFrom(random);
  const roughlyLargestFirst = (noise: number) =>
    choices
      .map((choice) => ({ choice, weight: choice.value * (1 - noise * random()) }))
      .sort((a, b) => b.weight - a.weight)
      .map(({ choice }) => choice);

  const orders = Array.from({ length: REFILL_ORDERS }, (_, index) =>
    roughlyLargestFirst((index + 1) / REFILL_ORDERS),
  );
  let plan = refill([], roughlyLargestFirst(0));
  let minutes = minutesOf(plan);
  let best = { plan, minutes };

  const rounds = Math.min(MAX_ROUNDS, ROUNDS_PER_CHOICE * choices.length);
  for (let round = 0; round < rounds; round++) {
    if (round % ROUNDS_PER_PAUSE === 0) yield;
    const newcomer = pick(choices);
    if (newcomer.chosen) continue;
    const next = refill(forceIn(plan, newcomer, pick), pick(orders));
    const nextMinutes = minutesOf(next);
    if (nextMinutes < minutes - best.minutes * TOLERANCE * (1 - round / rounds) * random()) {
      goBack(next, plan);
      continue;
    }
    plan = next;
    minutes = nextMinutes;
    if (minutes > best.minutes || (minutes === best.minutes && isSimpler(plan, best.plan)))
      best = { plan, minutes };
  }
  return best.plan;
}
