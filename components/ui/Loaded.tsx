import type { ReactNode } from 'react';
import { codeOf, explain } from '@/lib/fault';
import { Button } from './Button';
import { Empty, Loading } from './Empty';
import { Notice } from './Notice';

interface Query<T> {
  data: T | undefined;
  error: unknown;
  isFetching: boolean;
  refetch(): unknown;
}

/** A query's loading, offline and error states. What was loaded before stays on show when a refresh fails. */
export function Loaded<T>({ query, children }: { query: Query<T>; children?: (data: T) => ReactNode }) {
  const { data, error, isFetching, refetch } = query;
  const offline = codeOf(error) === 'unreachable';
  const retry = <Button label="Retry" kind="secondary" small busy={isFetching} onPress={() => refetch()} />;

  if (data === undefined) {
    if (!error) return <Loading />;
    return (
      <Empty
        icon={offline ? 'cloud-offline-outline' : 'alert-circle-outline'}
        title={offline ? 'You are offline' : 'This could not be loaded'}
        text={explain(error)}
      >
        {retry}
      </Empty>
    );
  }
  return (
    <>
      <Notice kind="warning" text={Boolean(error) && `This may be out of date. ${explain(error)}`}>
        {retry}
      </Notice>
      {children?.(data)}
    </>
  );
}
