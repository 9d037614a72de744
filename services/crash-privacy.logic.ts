type CrashEvent = {
  message?: string;
  exception?: { values?: { value?: string }[] };
  user?: unknown;
  request?: unknown;
  extra?: unknown;
  breadcrumbs?: unknown;
};

/** Libraries quote the values that upset them, so quotations, addresses and coordinates are masked. */
const mask = (message?: string) =>
  message
    ?.slice(0, 500)
    .replace(/["“{][^]*/, '…')
    .replace(/\S+@\S+/g, '[e-mail]')
    .replace(/-?\d+\.\d+/g, '[number]');

export function withoutPersonalData<Event extends CrashEvent>(event: Event): Event {
  const values = event.exception?.values?.map((exception) => ({
    ...exception,
    value: mask(exception.value),
  }));
  const removed = { user: undefined, request: undefined, extra: undefined, breadcrumbs: undefined };
  return { ...event, ...removed, message: mask(event.message), exception: values && { values } };
}
