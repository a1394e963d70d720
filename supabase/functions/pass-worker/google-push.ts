/** Google is not told to fetch a pass: it is sent the new one. */
import { unless } from '../_shared/google-api.ts';
import { type WalletCall, walletCalls } from '../_shared/wallet/google-calls.ts';
import { classOf, idOf, objectOf, plain, voidClassOf, voidObjectOf } from '../_shared/wallet/google-face.ts';
import { writeClass } from '../_shared/wallet/google-pass.ts';
import type { Pass, PassMessage } from '../_shared/wallet/pass.ts';
import { type Job, messagesOf } from './job.ts';

const MESSAGES_HELD = 10;
const NOTIFICATIONS_A_DAY = 3;

/** Has `write` put the messages that are not new, which is silent, and then announces the new ones. */
async function withMessages(
  job: Job,
  call: WalletCall,
  [path, header]: [string, string],
  write: (messages: object[]) => Promise<unknown>,
) {
  const googleMessage = ({ id, text, until }: PassMessage, notify: boolean) => ({
    id,
    header,
    body: plain(text),
    messageType: notify ? 'TEXT_AND_NOTIFY' : 'TEXT',
    displayInterval: until ? { end: { date: new Date(until).toISOString() } } : undefined,
  });

  const messages = messagesOf(job).slice(0, MESSAGES_HELD).reverse();
  let news = messages.filter(({ id }) => job.news.includes(id));
  // Google does not deduplicate, and an earlier try may have got through unanswered.
  if (job.tried && news.length) {
    const held: { messages?: { id: string }[] } | undefined = await call('GET', path).catch(unless(404));
    news = news.filter(({ id }) => !held?.messages?.some((message) => message.id === id));
  }

  await write(messages.filter((old) => !news.includes(old)).map((old) => googleMessage(old, false)));
  for (const [i, message] of news.entries()) {
    const notify = job.announced_today + i < NOTIFICATIONS_A_DAY;
    await call('POST', `${path}/addMessage`, { message: googleMessage(message, notify) });
  }
}

async function updateClass(job: Job, call: WalletCall, beforeDrawing: () => void) {
  const path = `loyaltyClass/${idOf(job.shop_id)}`;
  if (!job.shared) return call('PUT', path, await voidClassOf(job.shop_id));

  const { design } = job.shared;
  const face = await classOf(design, beforeDrawing);
  return withMessages(job, call, [path, design.name], (messages) =>
    writeClass(face, (resource) => call('PUT', path, { ...resource, messages })),
  );
}

async function updateObject(job: Job, { serial, card }: Pass, call: WalletCall, beforeDrawing: () => void) {
  const path = `loyaltyObject/${idOf(serial)}`;
  if (!card) return call('PUT', path, voidObjectOf(serial, job.shop_id));

  const face = await objectOf(serial, card, beforeDrawing);
  // PATCH leaves the messages as they are, but only PUT can take anything off.
  if (card.messages.length && !job.messages_changed) return call('PATCH', path, face);
  return withMessages(job, call, [path, card.design.name], (messages) =>
    call('PUT', path, { ...face, messages }),
  );
}

export async function pushToGoogle(job: Job, beforeDrawing: () => void) {
  const call = walletCalls(job.urgent ? 'stamp' : 'bulk');
  await (job.pass ? updateObject(job, job.pass, call, beforeDrawing) : updateClass(job, call, beforeDrawing));
}
