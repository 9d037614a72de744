import { QueryObserver } from '@tanstack/react-query';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { checkConnection, reconnectNow } from './connectivity';
import { DEADLINE } from './deadline';
import { failureReason } from './failure.logic';
import { lengthenList, liveQuery } from './live-query';
import { queryClient } from './query-cache';

vi.mock('./connectivity', () => ({ checkConnection: vi.fn(), reconnectNow: vi.fn() }));

let listeners: { next(value: unknown): void; fail(error: Error): void; limit?: number }[];

const subscription = {
  key: ['list'],
  listen(next, fail, limit) {
    const listener = { next, fail, limit };
    listeners.push(listener);
    return () => (listeners = listeners.filter((other) => other !== listener));
  },
};

function show() {
  const observer = new QueryObserver(queryClient, liveQuery(subscription));
  return { hide: observer.subscribe(() => {}), result: () => observer.getCurrentResult() };
}

const settle = () => vi.advanceTimersByTimeAsync(0);

async function answer(value: unknown) {
  listeners[0].next(value);
  await settle();
}

beforeEach(() => {
  listeners = [];
  vi.useFakeTimers();
  vi.clearAllMocks();
});
afterEach(() => queryClient.clear());

it('shares one listener between screens, and stops it with the last', async () => {
  const first = show();
  await answer('one');
  const second = show();
  first.hide();
  await answer('two');
  expect([listeners.length, second.result().data]).toEqual([1, 'two']);

  second.hide();
  expect(listeners).toEqual([]);
});

it('stops a listener that never answered, when its screen closes', () => {
  show().hide();
  expect(listeners).toEqual([]);
});

it('keeps the newer of two values that arrive together', async () => {
  const screen = show();
  listeners[0].next('older');
  await answer('newer');
  expect(screen.result().data).toBe('newer');
});

it('reopens a lengthened list on its latest value, and at its first length', async () => {
  const screen = show();
  await answer('first page');
  lengthenList(subscription.key, 60);
  expect(listeners).toMatchObject([{ limit: 60 }]);
  await answer('two pages');
  await answer('two pages, and three more');
  screen.hide();

  expect(show().result().data).toBe('two pages, and three more');
  expect(listeners).toMatchObject([{ limit: undefined }]);
});

it('listens again when a listener fails after answering', async () => {
  const screen = show();
  await answer('one');
  listeners[0].fail(new Error('Dropped'));
  await settle();
  await answer('two');
  expect(screen.result()).toMatchObject({ data: 'two', error: null });
});

it('gives up at the deadline, checks the connection, and reconnects for a retry', async () => {
  const screen = show();
  await vi.advanceTimersByTimeAsync(DEADLINE);
  expect(failureReason(screen.result().error)).toBe('unreachable');
  expect(checkConnection).toHaveBeenCalledOnce();

  void screen.result().refetch();
  await answer('one');
  expect(reconnectNow).toHaveBeenCalledOnce();
  expect([listeners.length, screen.result().data]).toEqual([1, 'one']);
});
