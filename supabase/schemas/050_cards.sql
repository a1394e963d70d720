-- A customer's card.

create type public.card_platform as enum ('apple', 'google');

create table public.cards (
  id uuid primary key default gen_random_uuid(),
  business_id uuid not null references public.businesses on delete cascade,
  serial text not null unique check (serial ~ '^[0-9A-HJKMNP-TV-Z]+$' and char_length(serial) = 21),
  code text not null generated always as (right(serial, 6)) stored,
  platform public.card_platform not null,
  display_name text check (char_length(display_name) between 1 and 60),
  stamps int not null default 0 check (stamps between 0 and 29),
  rewards_open int not null default 0 check (rewards_open >= 0),
  last_visit_at timestamptz,
  last_stamp_at timestamptz,
  reminder_sent_at timestamptz,
  -- The client_id of the one event that an undo may still take back.
  undoable_client_id text,
  revision bigint not null default 0,
  created_at timestamptz not null default now(),
  deleted boolean not null default false,
  -- Not a generated column, which every stamp would work out again.
  search_name text,
  -- The card that this one was moved to, which may have been moved in its turn.
  replaced_by uuid,
  unique (business_id, code)
);
create index cards_by_revision on public.cards (business_id, revision);

alter table public.cards enable row level security;
grant select, insert, update, delete on public.cards to service_role;
grant select on public.cards to authenticated;
create policy "members read their cards" on public.cards for select to authenticated
  using (business_id = (select c.business_id from private.caller() c));

-- A card of the member's shop, even one that was removed or replaced.
create function private.known_card(member public.members, card_id uuid) returns public.cards
language plpgsql stable as $$
declare
  card public.cards;
begin
  select * into card from public.cards where id = card_id;
  if card.business_id is distinct from member.business_id then
    perform private.refuse('unknown_card', 'Not a card of this business');
  end if;
  return card;
end $$;

-- A card of the member's shop that is still in use.
create function private.own_card(member public.members, card_id uuid) returns public.cards
language plpgsql stable as $$
declare
  card public.cards := private.known_card(member, card_id);
begin
  if card.deleted and card.replaced_by is not null then
    perform private.refuse('card_replaced', 'This card was replaced');
  elsif card.deleted then
    perform private.refuse('card_removed', 'Card removed');
  end if;
  return card;
end $$;

-- Our functions lock a shop's ledger and then its cards. An edit with the service key would do the reverse, and
-- deadlock with them. Which shops it touches is known only once it holds their cards, so it takes every ledger.
create function private.lock_all_ledgers() returns trigger
language plpgsql security definer set search_path = '' set lock_timeout = '200ms' as $$
begin
  loop
    begin
      lock table private.ledgers in exclusive mode;
      return null;
    -- Every shop queues behind this wait, so one slow shop must not make it a long one.
    exception when lock_not_available then
      perform pg_sleep(0.2);
    end;
  end loop;
end $$;

create trigger lock_all_ledgers before update or delete on public.cards
  for each statement when (current_user = 'service_role') execute function private.lock_all_ledgers();
