import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { z } from 'zod';

import { answerFit, answerOffers, answerPlan, caseSchema } from './answers';
import { answerBusy, busyCaseSchema } from './busy';
import { answerPlaces, placeCaseSchema } from './places';

const answering =
  <Case>(schema: z.ZodType<Case>, answer: (input: Case) => unknown) =>
  (cases: unknown) =>
    z.array(schema).parse(cases).map(answer);

const ANSWERS = new Map([
  ['fit', answering(caseSchema, answerFit)],
  ['plan', answering(caseSchema, answerPlan)],
  ['offers', answering(caseSchema, answerOffers)],
  ['busy', answering(busyCaseSchema, answerBusy)],
  ['places', answering(placeCaseSchema, answerPlaces)],
]);

const [kind = '', file] = process.argv.slice(2);

try {
  const answer = ANSWERS.get(kind);
  if (!answer || !file) throw new Error('Usage: npm run -s cases -- fit|plan|offers|busy|places FILE');
  // TextDecoder drops the byte-order mark that Windows editors add.
  const json = new TextDecoder().decode(readFileSync(resolve(process.env.INIT_CWD ?? '.', file)));
  console.log(JSON.stringify(answer(JSON.parse(json))));
} catch (error) {
  console.error(error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message);
  process.exitCode = 1;
}
