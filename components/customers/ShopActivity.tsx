import { useState } from 'react';
import { Button, Choices, Empty, Group, Loaded, Loading, Meta, Section } from '@/components/ui';
import { useActivityTills, useShopActivity } from '@/hooks/data/useShopActivity';
import type { HistoryEvent } from '@/lib/customers/history';
import { HistoryLine } from './HistoryLine';

const ALL = 'all';

/** What the dot on Activity stood for, however far down the list it lies by now. */
export function UnseenDoubles({ doubles }: { doubles: HistoryEvent[] }) {
  if (!doubles.length) return null;
  return (
    <Section title="Since you last looked">
      <Group>{doubles.map((event) => <HistoryLine key={event.id} event={event} />).reverse()}</Group>
      <Meta>This can happen while a till is offline. Nothing more was taken from the card.</Meta>
    </Section>
  );
}

/** The whole shop's events, for its owner. */
export function ShopActivity() {
  const [chosen, setChosen] = useState(ALL);
  const pages = useShopActivity(chosen === ALL ? undefined : chosen);
  const tills = useActivityTills().data ?? [];
  const names = tills.map(
    ({ id, device_name, revoked }) => [id, device_name + (revoked ? ' (revoked)' : '')] as const,
  );

  return (
    <Section title="All tills">
      {tills.length > 1 && (
        <Choices<string>
          label="Show"
          options={{ [ALL]: 'All', ...Object.fromEntries(names) }}
          value={chosen}
          onChange={setChosen}
        />
      )}
      {pages.isPlaceholderData ? (
        <Loading />
      ) : (
        <Loaded query={pages}>
          {(rows) =>
            rows.length ? (
              <Group>
                {rows.map(({ id, event }) => (
                  <HistoryLine key={id} event={event} />
                ))}
              </Group>
            ) : (
              <Empty
                icon="time-outline"
                title="No scans yet"
                text="What each till does shows here once it reaches the server."
              />
            )
          }
        </Loaded>
      )}
      {pages.hasNextPage && (
        <Button
          kind="quiet"
          label="Show more"
          busy={pages.isFetchingNextPage}
          onPress={() => pages.fetchNextPage()}
        />
      )}
    </Section>
  );
}
