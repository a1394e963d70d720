import type { PassCard, PassMessage } from './pass.ts';

const LABELS = { broadcast: 'News', offer: 'Your offer', reminder: 'Message' };

// The date makes the same text a new value, and only a changed value notifies.
const shown = ({ kind, text, sent }: PassMessage) => ({ label: LABELS[kind], value: `${text}\n${sent}` });

/**
 * The messages on the back of a pass. The first field is always there, and is the only one that notifies,
 * since two at once show only a generic line. It is silent when it changes because a message came off.
 */
export function appleMessageFields({ messages: [newest, ...older] }: Pick<PassCard, 'messages'>) {
  return [
    {
      key: 'message',
      ...(newest ? shown(newest) : { label: 'Messages', value: 'None right now' }),
      changeMessage: newest?.latest ? '%@' : undefined,
    },
    ...older.map((message) => ({ key: message.id, ...shown(message) })),
  ];
}
