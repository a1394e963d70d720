-- What happened to a card. Events are never edited, but removing a card erases their reasons.

create type public.event_kind as enum (
  'stamp', 'redeem', 'offer', 'use_offer', 'adjust', 'move_out', 'move_in', 'remove'
);

-- Lets one foreign key vouch for an event's member and its shop.
create unique index members_by_shop on public.members (business_id, id);

create table public.stamp_events (
  id uuid primary key default gen_random_uuid(),
  card_id uuid not null references public.cards on delete cascade,
  member_id uuid not null,
  kind public.event_kind not null,
  delta int not null check (delta between -999 and 999),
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
  business_id uuid not null,
  -- `at` is the till's word and this is the server's. Read under the shop's lock, it rises in commit order.
  arrived_at timestamptz not null default clock_timestamp(),
  -- The card was found by a typed name or code, not scanned.
  typed boolean not null default false,
  -- The message that an `offer` sent or a `use_offer` used.
  offer_id uuid,
  -- What the event did to the card's rewards: above 0 on a stamp that filled the card.
  rewards_delta int not null default 0,
  -- Why the owner made an `adjust`.
  reason text,
  -- The other end of a move.
  other_card_id uuid,
  -- The part of rewards_delta that an `adjust` or a move put on or took off outright. Its stamps earned the rest.
  rewards_given int,
  unique (card_id, client_id),
  constraint stamp_events_member_id_fkey foreign key (business_id, member_id)
    references public.members (business_id, id) on delete cascade
);
create index stamp_events_by_time on public.stamp_events (card_id, at, client_id);
create index stamp_events_by_arrival on public.stamp_events (business_id, member_id, arrived_at);

-- A policy hides from the planner which shop is asking. Beside one big shop it would expect every shop to be
-- big, and read the whole table.
alter table public.stamp_events alter business_id set (n_distinct = -0.05);

alter table public.stamp_events enable row level security;
grant select, insert, update, delete on public.stamp_events to service_role;
grant select on public.stamp_events to authenticated;
create policy "members read their cards' events" on public.stamp_events for select to authenticated
  using (business_id = (select c.business_id from private.caller() c));

create function private.fill_event_shop() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  select business_id into new.business_id from public.cards where id = new.card_id;
  -- The check of its foreign key locks the card.
  perform private.lock_ledger(new.business_id);
  return new;
end $$;

create trigger fill_event_shop before insert on public.stamp_events
  for each row when (new.business_id is null) execute function private.fill_event_shop();
