import { sumOf, unique } from '@/utils/lists';

import { costOf, heaviestFirst, setChosen, valueOf, type Choice } from './choices';

const ROUNDS = 16;

/**
 * Prices each week's budget, so that the search knows which weeks are scarce (a Lagrangian relaxation). Each
 * round takes whatever is worth its price, then raises the price of overdrawn weeks and lowers the others'.
 */
export function* priceBudgets(choices: Choice[]) {
  const uses = choices.flatMap((choice) => choice.uses);
  if (uses.length === 0) return;
  const budgets = unique(uses.map(({ budget }) => budget)).map((budget) => ({ budget, whole: budget.room }));
  const averagePrice = valueOf(choices) / sumOf(uses, ({ amount }) => amount);

  for (let round = 0; round < ROUNDS; round++) {
    yield;
    const taken: Choice[] = [];
    for (const choice of heaviestFirst(choices, (one) => one.value - costOf(one))) {
      if (choice.blockers > 0 || choice.value <= costOf(choice)) continue;
      setChosen(choice, true);
      taken.push(choice);
    }

    const step = (0.6 * averagePrice) / (1 + round / 3);
    for (const { budget, whole } of budgets) {
      budget.price = Math.max(0, budget.price + step * Math.min(1, -budget.room / whole));
    }
    for (const choice of taken) setChosen(choice, false);
  }
}
