import { useState } from 'react';
import { Button, Confirm, Group, Notice, Row } from '@/components/ui';
import { useUnsentLists } from '@/hooks/data/useAccountTasks';
import type { UnsentList } from '@/lib/account/unsent-lists';
import { counted, dayAndTime } from '@/lib/text/format';
import type { Unsent } from '@/lib/till/unsent';

const ROWS_AT_ONCE = 30;

const WORDS = {
  waiting: {
    title: (count: number) => `${counted(count, 'unsent scan')} on this device`,
    advice: 'To send, sign in with the account that scanned.',
    question: 'Discard only if the account that scanned is gone. A discarded scan is never sent.',
    action: 'Discard scans',
  },
  uncounted: {
    title: (count: number) => `${counted(count, 'scan')} could not be sent`,
    advice: 'Access to the shop had ended. Show the owner, who can correct the cards.',
    question:
      "The owner should check each card's history first, since a scan made just as the line dropped may have arrived. A dismissed list cannot be shown again.",
    action: 'Dismiss list',
  },
};

const whatItDid = ({ kind, count = 1 }: Unsent) =>
  ({
    stamp: `+${counted(count, 'stamp')}`,
    redeem: 'Reward redeemed',
    use_offer: 'Offer used',
    undo: 'Undo',
  })[kind];

function ListNotice({
  list: { kind, scans },
  onDiscard,
}: {
  list: UnsentList;
  onDiscard(): Promise<unknown>;
}) {
  const [shown, setShown] = useState(0);
  const showMore = () => setShown(shown + ROWS_AT_ONCE);
  const { title, advice, question, action } = WORDS[kind];
  return (
    <>
      <Notice kind="warning" title={title(scans.length)} text={advice}>
        <Button kind="secondary" small label="Show scans" onPress={showMore} />
      </Notice>
      {shown > 0 && (
        <Confirm
          title={title(scans.length)}
          text={question}
          action={action}
          cancel="Keep"
          onConfirm={onDiscard}
          onClose={() => setShown(0)}
        >
          <Group>
            {scans.slice(0, shown).map((scan, i) => (
              <Row key={i} label={`${scan.code} · ${whatItDid(scan)}`} detail={dayAndTime(scan.at)} />
            ))}
          </Group>
          {scans.length > shown && <Button kind="quiet" label="Show more" onPress={showMore} />}
        </Confirm>
      )}
    </>
  );
}

/** Scans left on this device by a sign-out or a revocation. Draws nothing when there are none. */
export function UnsentScans() {
  const { lists, discard } = useUnsentLists();
  return lists.map((list) => <ListNotice key={list.prefix} list={list} onDiscard={() => discard(list)} />);
}
