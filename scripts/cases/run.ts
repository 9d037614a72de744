import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { z } from 'zod';

import { answerFit, answerPlan, caseSchema } from './answers';

const [kind, file] = process.argv.slice(2);

try {
  if ((kind !== 'fit' && kind !== 'plan') || !file)
    throw new Error('Usage: npm run -s cases -- fit|plan FILE');
  // TextDecoder drops the byte-order mark that Windows editors add.
  const json = new TextDecoder().decode(readFileSync(resolve(process.env.INIT_CWD ?? '.', file)));
  const cases = z.array(caseSchema).parse(JSON.parse(json));
  console.log(JSON.stringify(cases.map((input) => (kind === 'fit' ? answerFit(input) : answerPlan(input)))));
} catch (error) {
  console.error(error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message);
  process.exitCode = 1;
}
