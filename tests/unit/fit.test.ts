import fc from 'fast-check';
import { spawnSync } from 'node:child_process';
import { describe, expect, it } from 'vitest';

import { OBSTACLES } from '@/engine/fit';
import { answerFit } from '@/scripts/cases/answers';

import cases from '../cases/fit.json';
import { anyCase } from './schedule-arbitraries';
import { refereeFor } from './schedule-referee';

const runCases = (file: string, TZ = 'UTC') =>
  spawnSync('node', ['--import', 'tsx', 'scripts/cases/run.ts', 'fit', file], {
    encoding: 'utf8',
    env: { ...process.env, TZ },
  });

describe('fit', () => {
  it.each(['UTC', 'America/Los_Angeles', 'Pacific/Auckland'])(
    'answers every reference case with the process in %s',
    (zone) => {
      expect(JSON.parse(runCases('tests/cases/fit.json', zone).stdout)).toEqual(
        cases.map(({ expected }) => expected),
      );
    },
  );

  it('agrees with a plain reading of the rules, across zones and clock changes', () => {
    const seen = new Set();
    fc.assert(
      fc.property(anyCase(), (input) => {
        const verdicts = answerFit(input);
        for (const verdict of Object.values(verdicts).flatMap(Object.values)) seen.add(verdict);
        expect(verdicts).toEqual(refereeFor(input).verdicts);
      }),
    );
    expect(seen).toEqual(new Set([...OBSTACLES, 'free']));
  });

  it('says what is wrong with a file that holds no cases', () => {
    expect(runCases('package.json')).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining('expected array'),
    });
  });
});
