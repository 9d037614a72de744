import { pickerFrom, seededRandom } from '@/utils/seeded-random';

import {
  comparePlans,
  costOf,
  excessOf,
  hasRoom,
  heaviestFirst,
  setChosen,
  valueOf,
  type Choice,
} from './choices';
import { priceBudgets } from './prices';

const ROUNDS_PER_CHOICE = 200;
const MAX_ROUNDS = 3200;
/** A round's work grows with the number of choices, so this many are gone through between pauses. */
const CHOICES_PER_PAUSE = 5000;
const REFILL_ORDERS = 16;
/** How much worse a plan the search will step through at first, as a share of the best so far. */
const TOLERANCE = 0.025;
/** The last rounds only improve the best plan, which is also what settles its ties. */
const POLISHING_SHARE = 0.15;
/** How often a round also drops a run for no reason. */
const SHAKE_CHANCE = 0.3;
const NOISE = 0.3;

type Random = () => number;

function refill(plan: Choice[], order: Choice[]) {
  for (let index = 0, choice; (choice = order[index]); index++) {
    if (choice.blockers > 0 || choice.chosen || !hasRoom(choice)) continue;
    setChosen(choice, true);
    plan.push(choice);
  }
  return plan;
}

/** Roughly the one that frees the most overdrawn room for what it gives. */
function cheapestToDrop(plan: Choice[], random: Random) {
  let cheapest: Choice | undefined;
  let mostRelief = 0;
  for (let index = 0, choice; (choice = plan[index]); index++) {
    const excess = choice.chosen ? excessOf(choice) : 0;
    if (excess === 0) continue;
    const relief = (excess / (choice.value + 1)) * (1 - NOISE * random());
    if (relief <= mostRelief) continue;
    cheapest = choice;
    mostRelief = relief;
  }
  if (!cheapest) throw new Error('A run must fit the limits alone');
  return cheapest;
}

/** Adds a choice, dropping its rivals and then others until every week has room. */
function forceIn(plan: Choice[], newcomer: Choice, random: Random) {
  const { rivals } = newcomer;
  for (let index = 0, rival; (rival = rivals[index]); index++) if (rival.chosen) setChosen(rival, false);
  const shaken = plan[Math.floor((random() * plan.length) / SHAKE_CHANCE)];
  if (shaken?.chosen) setChosen(shaken, false);

  setChosen(newcomer, true);
  while (excessOf(newcomer) > 0) setChosen(cheapestToDrop(plan, random), false);

  const next = plan.filter((choice) => choice.chosen);
  next.push(newcomer);
  return next;
}

function switchPlan(from: Choice[], to: Choice[]) {
  for (let index = 0, choice; (choice = from[index]); index++)
    if (!to.includes(choice)) setChosen(choice, false);
  for (let index = 0, choice; (choice = to[index]); index++) if (!choice.chosen) setChosen(choice, true);
}

/** Starts from the best bargains, then keeps forcing one run in and refilling. Yields so that callers can pause. */
export function* searchPlan(choices: Choice[]): Generator<void, Choice[]> {
  const random = seededRandom(1);
  const pick = pickerFrom(random);
  yield* priceBudgets(choices);
  const costs = choices.map(costOf);
  const bargainsFirst = (costShare: number, noise: number) =>
    heaviestFirst(
      choices,
      ({ value }, index) => value * (1 - noise * random()) - costShare * (costs[index] ?? 0),
    );

  const ranked = bargainsFirst(0.8, 0);
  const orders: Choice[][] = [];
  while (orders.length < REFILL_ORDERS) {
    yield;
    orders.push(bargainsFirst(0.8 * random(), NOISE * random()));
  }

  let plan = refill([], ranked);
  let best = plan;
  let [value, bestValue] = [valueOf(plan), valueOf(plan)];
  const rounds = Math.min(MAX_ROUNDS, ROUNDS_PER_CHOICE * choices.length);
  const roamingRounds = Math.floor(rounds * (1 - POLISHING_SHARE));
  const roundsPerPause = Math.ceil(CHOICES_PER_PAUSE / (choices.length + 100));

  for (let round = 0; round < rounds; round++) {
    if (round % roundsPerPause === 0) yield;
    if (round === roamingRounds) {
      switchPlan(plan, best);
      [plan, value] = [best, bestValue];
    }

    const isRoaming = round < roamingRounds;
    // Squaring favours the bargains.
    const newcomer = isRoaming ? ranked[Math.floor(random() ** 2 * ranked.length)] : pick(choices);
    if (!newcomer || newcomer.chosen) continue;

    const next = refill(forceIn(plan, newcomer, random), pick(orders));
    const nextValue = valueOf(next);
    const isBest = nextValue >= bestValue && comparePlans(next, best) >= 0;
    const tolerated = bestValue * TOLERANCE * (1 - round / roamingRounds) * random();
    if (!isBest && !(isRoaming && nextValue >= value - tolerated)) {
      switchPlan(next, plan);
      continue;
    }

    plan = next;
    value = nextValue;
    if (isBest) [best, bestValue] = [plan, value];
  }
  return best;
}
