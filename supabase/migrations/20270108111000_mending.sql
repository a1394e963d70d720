set statement_timeout = 0;
select private.lock_all_tables();

-- Corrections, moves and removals, and what the owner's Activity needs to know of each event.

alter type public.event_kind add value 'use_offer';
alter type public.event_kind add value 'adjust';
alter type public.event_kind add value 'move_out';
alter type public.event_kind add value 'move_in';
alter type public.event_kind add value 'remove';

alter table public.cards add column replaced_by uuid;

drop index public.stamp_events_member_id_idx;
alter table public.stamp_events
  drop constraint stamp_events_member_id_fkey,
  drop constraint stamp_events_delta_check,
  add column business_id uuid,
  add column arrived_at timestamptz,
  add column typed boolean not null default false,
  add column offer_id uuid,
  add column rewards_delta int not null default 0,
  add column reason text,
  add column other_card_id uuid,
  add column rewards_given int;

-- A stored event holds only the card's state before it. The state after it is the next event's, or the card's.
-- A stamp earned nothing if the stamps simply add up, whatever was edited by hand in between.
with outcomes as (
  select e.id, c.business_id,
    lead(e.stamps_before, 1, c.stamps) over in_order stamps,
    lead(e.rewards_before, 1, c.rewards_open) over in_order - e.rewards_before rewards
  from public.stamp_events e join public.cards c on c.id = e.card_id
  window in_order as (partition by e.card_id order by e.revision nulls first)
)
update public.stamp_events e
set business_id = after.business_id,
  arrived_at = e.at,
  offer_id = case when e.kind = 'offer' then
    (select m.id from public.messages m where m.business_id = after.business_id and m.client_id = e.client_id) end,
  rewards_delta = case
    when e.kind = 'redeem' then e.delta
    when e.undoes is not null then coalesce((
      select o.rewards_before - e.rewards_before from public.stamp_events o
      where o.card_id = e.card_id and o.client_id = e.undoes), 0)
    when after.stamps < e.stamps_before + e.delta then least(greatest(after.rewards, 0), e.delta)
    else 0 end
from outcomes after where after.id = e.id;

create unique index members_by_shop on public.members (business_id, id);
create index stamp_events_by_arrival on public.stamp_events (business_id, member_id, arrived_at);

alter table public.stamp_events
  alter business_id set not null,
  alter business_id set (n_distinct = -0.05),
  alter arrived_at set not null,
  alter arrived_at set default clock_timestamp(),
  add constraint stamp_events_delta_check check (delta between -999 and 999),
  add constraint stamp_events_member_id_fkey foreign key (business_id, member_id)
    references public.members (business_id, id) on delete cascade;

alter policy "members read their cards' events" on public.stamp_events
  using (business_id = (select c.business_id from private.caller() c));

analyze public.stamp_events;

create table private.card_counts (
  business_id uuid primary key references public.businesses on delete cascade,
  cards bigint not null,
  rewards_open bigint not null
) with (fillfactor = 50);
alter table private.card_counts enable row level security;

create table private.seen_doubles (
  business_id uuid primary key references public.businesses on delete cascade,
  arrived_at timestamptz not null
);
alter table private.seen_doubles enable row level security;

create index passes_by_age on private.passes (business_id, created_at);
