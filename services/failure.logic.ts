import { text } from '@/localization';
import type { FailureReason } from '@/localization/en/failures';

/** A refusal with a known cause, which the app puts into words. */
export class Refusal extends Error {
  constructor(readonly reason: FailureReason) {
    super(reason);
  }
}

const REASON_BY_CODE: Record<string, FailureReason> = {
  'auth/invalid-credential': 'wrongSignIn',
  'auth/wrong-password': 'wrongSignIn',
  'auth/user-not-found': 'wrongSignIn',
  'auth/invalid-email': 'badEmail',
  'auth/email-already-in-use': 'emailTaken',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/too-many-requests': 'tooOften',
  'auth/user-disabled': 'accountClosed',
  'auth/network-request-failed': 'unreachable',
  'permission-denied': 'denied',
  unavailable: 'unreachable',
  'deadline-exceeded': 'unreachable',
  'functions/unavailable': 'unreachable',
  'functions/deadline-exceeded': 'unreachable',
  // The Functions SDK reports a failed request as an internal error.
  'functions/internal': 'unreachable',
};

export function failureReason(error: unknown): FailureReason {
  if (error instanceof Refusal) return error.reason;
  const { code = '', details } = (error ?? {}) as { code?: string; details?: { reason?: FailureReason } };
  if (details?.reason && details.reason in text.failures) return details.reason;
  return REASON_BY_CODE[code] ?? 'unexpected';
}

export const failureText = (error: unknown) => text.failures[failureReason(error)];

export const isWorthRetrying = (reason: FailureReason) =>
  ['unreachable', 'unconfirmed', 'offline', 'denied', 'unexpected'].includes(reason);
