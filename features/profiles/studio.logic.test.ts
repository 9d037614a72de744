import { describe, expect, it } from 'vitest';

import { websiteUrl } from './website.logic';

describe('a studio’s website', () => {
  it.each([
    [' example.com ', 'https://example.com'],
    ['HTTP://Example.com/a?b=1', 'http://Example.com/a?b=1'],
    ['www.pilates-münchen.de', 'https://www.pilates-münchen.de'],
  ])('opens "%s" as %s', (typed, url) => expect(websiteUrl(typed)).toBe(url));

  it.each([
    'javascript:alert(1)',
    ' JavaScript://a.bc/%0aalert(1)',
    'data:text/html,a.bc',
    'intent://a.bc',
    'tel:1.23',
    'https://a.bc@evil.com',
    'my studio',
  ])('never opens "%s"', (typed) => expect(websiteUrl(typed)).toBeNull());
});
