import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { z } from 'zod';

import { answerFit, answerOffers, answerPlan, caseSchema, type ScheduleCase } from './answers';

const ANSWERS = new Map<string, (input: ScheduleCase) => unknown>([
  ['fit', answerFit],
  ['plan', answerPlan],
  ['offers', answerOffers],
]);

const [kind = '', file] = process.argv.slice(2);

try {
  const answer = ANSWERS.get(kind);
  if (!answer || !file) throw new Error('Usage: npm run -s cases -- fit|plan|offers FILE');
  // TextDecoder drops the byte-order mark that Windows editors add.
  const json = new TextDecoder().decode(readFileSync(resolve(process.env.INIT_CWD ?? '.', file)));
  const cases = z.array(caseSchema).parse(JSON.parse(json));
  console.log(JSON.stringify(cases.map(answer)));
} catch (error) {
  console.error(error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message);
  process.exitCode = 1;
}
