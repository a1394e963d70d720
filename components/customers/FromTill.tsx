import { Button, Notice } from '@/components/ui';
import { type Connection, isCutOff } from '@/lib/connection';
import { dayAndTime } from '@/lib/text/format';

interface Props {
  trouble: Connection;
  heardAt?: number;
  /** The request that failed. */
  query: { isFetching: boolean; refetch(): unknown };
}

/** Marks cards as this till's copy, shown because the server's cannot be had. */
export function FromTill({ trouble, heardAt, query }: Props) {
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
