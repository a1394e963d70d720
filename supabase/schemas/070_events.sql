-- What happened to a card. Events are never edited.

create type public.event_kind as enum ('stamp', 'redeem', 'offer');

create table public.stamp_events (
  id uuid primary key default gen_random_uuid(),
  card_id uuid not null references public.cards on delete cascade,
  member_id uuid not null references public.members on delete cascade,
  kind public.event_kind not null,
  delta int not null check (delta between -10 and 10),
  client_id text not null check (client_id ~ '^[A-Za-z0-9_-]+$' and char_length(client_id) = 21),
  at timestamptz not null default now(),
  -- The client_id of the event that this one takes back.
  undoes text,
  -- The card's revision once this event was applied, and its state just before.
  revision bigint,
  stamps_before int,
  rewards_before int,
  last_visit_before timestamptz,
  last_stamp_before timestamptz,
  unique (card_id, client_id)
);
create index stamp_events_by_time on public.stamp_events (card_id, at, client_id);
create index on public.stamp_events (member_id);

alter table public.stamp_events enable row level security;
grant select, insert, update, delete on public.stamp_events to service_role;
grant select on public.stamp_events to authenticated;
create policy "members read their cards' events" on public.stamp_events for select to authenticated
  using ((select c.business_id from private.caller() c)
    = (select business_id from public.cards where cards.id = card_id));
