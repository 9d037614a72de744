import { sumOf } from '@/utils/lists';

/** What is left of one week's minutes or classes, and what the search reckons each of them to be worth. */
export type Budget = { room: number; price: number };

/** A run as the search sees it: what it gives, what it uses of each week, and what it excludes. */
export type Choice = {
  value: number;
  tieBreak: number;
  studioId: string;
  distanceKm: number;
  uses: { budget: Budget; amount: number }[];
  rivals: Choice[];
  chosen: boolean;
  /** How many of its rivals are chosen. */
  blockers: number;
};

// The planner's inner loops are indexed because phones interpret them, and iterators triple their cost.

export function setChosen(choice: Choice, chosen: boolean) {
  const step = chosen ? 1 : -1;
  const { uses, rivals } = choice;
  choice.chosen = chosen;
  for (let index = 0, use; (use = uses[index]); index++) use.budget.room -= step * use.amount;
  for (let index = 0, rival; (rival = rivals[index]); index++) rival.blockers += step;
}

export function hasRoom({ uses }: Choice) {
  for (let index = 0, use; (use = uses[index]); index++) if (use.amount > use.budget.room) return false;
  return true;
}

/** How much of the overdrawn budgets dropping it would give back. */
export function excessOf({ uses }: Choice) {
  let excess = 0;
  for (let index = 0, use; (use = uses[index]); index++) {
    const over = -use.budget.room;
    if (over > 0) excess += over < use.amount ? over : use.amount;
  }
  return excess;
}

export function costOf({ uses }: Choice) {
  let cost = 0;
  for (let index = 0, use; (use = uses[index]); index++) cost += use.amount * use.budget.price;
  return cost;
}

export function valueOf(plan: Choice[]) {
  let value = 0;
  for (let index = 0, choice; (choice = plan[index]); index++) value += choice.value;
  return value;
}

const studiosOf = (plan: Choice[]) => new Set(plan.map(({ studioId }) => studioId)).size;
const tieBreakOf = (plan: Choice[]) => sumOf(plan, ({ tieBreak }) => tieBreak);
const distanceOf = (plan: Choice[]) => sumOf(plan, ({ distanceKm }) => distanceKm);

/** Above 0 if the first plan is the better. */
export const comparePlans = (a: Choice[], b: Choice[]) =>
  valueOf(a) - valueOf(b) ||
  tieBreakOf(a) - tieBreakOf(b) ||
  studiosOf(b) - studiosOf(a) ||
  distanceOf(b) - distanceOf(a) ||
  b.length - a.length;

/** Those of the highest weight first. */
export const heaviestFirst = (choices: Choice[], weigh: (choice: Choice, index: number) => number) =>
  choices
    .map((choice, index) => ({ choice, weight: weigh(choice, index) }))
    .sort((a, b) => b.weight - a.weight)
    .map(({ choice }) => choice);
