import { useEffect } from 'react';
import { Button, Notice } from '@/components/ui';
import { useMembership } from '@/contexts/AccountContext';
import { useInView } from '@/hooks/platform/useInView';
import { type Connection, isCutOff } from '@/lib/connection';
import { dayAndTime } from '@/lib/text/format';

interface Props {
  trouble: Connection;
  heardAt?: number;
  /** The request that failed. */
  query: { isFetching: boolean; refetch(): unknown };
}

/** Marks cards as this till's copy, shown because the server's cannot be had. Asks again once the till is online. */
export function FromTill({ trouble, heardAt, query }: Props) {
  const { till } = useMembership();
  const waiting = useInView() && !query.isFetching;
  const { refetch } = query;
  useEffect(() => {
    if (waiting) return till.changed.subscribe(() => void (till.status.connection === 'online' && refetch()));
  }, [till, waiting, refetch]);

  return (
    <Notice
      kind="warning"
      title={isCutOff(trouble) ? 'You are offline' : 'Server problem'}
      text={`This is what this till has stored${heardAt ? `, as of ${dayAndTime(heardAt)}` : ''}.`}
    >
      <Button label="Retry" kind="secondary" small busy={query.isFetching} onPress={() => query.refetch()} />
    </Notice>
  );
}
