import { randomUUID } from 'node:crypto';
import type { RequestListener } from 'node:http';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';

type PushMessage = { to: string };

const MAX_MESSAGE_BYTES = 4096;
const refusal = (error: string) => ({ status: 'error', message: error, details: { error } });

/**
 * Answers as Expo's push service documents. GET /sent lists what it accepted. A word in a token chooses a
 * failure: "dead" in the ticket, "gone" in the receipt, and "busy", "limited" or "silent" for the first try only.
 */
export function pushStandIn(): RequestListener {
  const accepted = new Map<string, PushMessage>();
  const tried = new Set<string>();
  const failsFirstTime = ({ to }: PushMessage, word: string) =>
    to.includes(word) && !tried.has(to) && Boolean(tried.add(to));

  function ticketFor(message: PushMessage) {
    if (message.to.includes('dead')) return refusal('DeviceNotRegistered');
    if (failsFirstTime(message, 'limited')) return refusal('MessageRateExceeded');
    if (Buffer.byteLength(JSON.stringify(message)) > MAX_MESSAGE_BYTES) return refusal('MessageTooBig');
    const id = randomUUID();
    accepted.set(id, message);
    return { status: 'ok', id };
  }

  const receiptFor = (id: string) => [
    id,
    accepted.get(id)?.to.includes('gone') ? refusal('DeviceNotRegistered') : { status: 'ok' },
  ];

  return async (request, response) => {
    const reply = (status: number, body: unknown) =>
      response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
    if (request.url === '/sent') return reply(200, [...accepted.values()]);
    const body = await json(
      request.headers['content-encoding'] === 'gzip' ? request.pipe(createGunzip()) : request,
    ).catch(() => null);

    if (body && request.url === '/--/api/v2/push/getReceipts') {
      const { ids } = body as { ids: string[] };
      return reply(200, { data: Object.fromEntries(ids.filter((id) => accepted.has(id)).map(receiptFor)) });
    }
    if (!body || request.url !== '/--/api/v2/push/send')
      return reply(400, { errors: [{ code: 'VALIDATION_ERROR', message: 'Bad request' }] });
    const messages = [body].flat() as PushMessage[];
    if (messages.some((message) => failsFirstTime(message, 'silent'))) return;
    if (messages.some((message) => failsFirstTime(message, 'busy')))
      return reply(503, { errors: [{ code: 'INTERNAL_SERVER_ERROR', message: 'Try later' }] });
    return reply(200, { data: messages.map(ticketFor) });
  };
}
