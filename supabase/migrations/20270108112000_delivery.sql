set statement_timeout = 0;
select private.lock_all_tables();

-- Passes: `visitor` also stood for "is in Google Wallet", which gets a column of its own.

alter table private.passes add column in_google boolean default false;

update private.passes p set in_google = null
where platform = 'google'
  and (visitor is not null or voided_at is not null or exists (select from private.pass_jobs where target = p.serial));

create index on private.passes (business_id, visitor) where visitor is not null;
create index passes_in_google on private.passes (business_id) where in_google is not false;

-- Last-Modified counted a card's messages, which can now leave it. Its own counter starts from that count.

alter table private.passes add column version int not null default 0;
update private.passes p set version = sent.count
from (select c.serial, count(*) from public.messages m join public.cards c on c.id = m.card_id group by 1) sent
where sent.serial = p.serial;

alter table public.device_registrations add column registered_at timestamptz not null default clock_timestamp();

-- Messages: an offer's state, and what became of each.

create type public.offer_end as enum ('used', 'withdrawn', 'lapsed');

alter table public.messages
  alter column text drop not null,
  add column closed_as public.offer_end,
  add column quiet boolean not null default false,
  add column told int,
  add column not_in_wallet int not null default 0,
  add column trying int not null default 0,
  add column given_up int not null default 0;

-- An old offer stays open only while its pass shows it. Apple's showed the latest message of any kind,
-- and Google's the card's latest ten.
update public.messages m set closed_as = 'lapsed'
from public.cards c
where c.id = m.card_id and m.kind = 'offer' and m.created_at <= now() - interval '30 days'
  and case c.platform
    when 'google' then (select count(*) >= 10 from public.messages n where n.card_id = c.id and n.created_at > m.created_at)
    else exists (select from public.messages n where n.card_id = c.id and n.created_at > m.created_at)
      or exists (
        select from public.messages n
        where n.business_id = m.business_id and n.card_id is null and n.created_at > m.created_at)
  end;

update public.messages m set told = case when m.card_id is not null then 0 end,
  trying = (select count(*) from private.pass_jobs where message_ids <> '{}' and message_ids @> array[m.id])
where status <> 'sent';

drop index public.messages_by_time, public.messages_unsent;
create index messages_by_owner on public.messages (business_id, created_at, id) where kind <> 'reminder';
create index messages_reminders on public.messages (business_id, created_at, id) where kind = 'reminder';
create index messages_open_offers on public.messages (card_id, created_at) where kind = 'offer' and closed_as is null;

-- The queue: each wallet has jobs and sweeps of its own.

alter table private.pass_jobs
  add column wallet public.card_platform,
  add column messages_changed boolean not null default false,
  add column tried boolean not null default false,
  add column told uuid[] not null default '{}',
  add column answer text,
  add column since timestamptz not null default now();
update private.pass_jobs set messages_changed = true, tried = true,
  wallet = coalesce((select platform from private.passes where serial = target), 'google');
alter table private.pass_jobs alter column wallet set not null;
-- The card has it.
alter table private.passes drop column platform;

drop index private.pass_jobs_in_order;
create index pass_jobs_by_shop on private.pass_jobs (wallet, urgent, business_id, due_at);
create index pass_jobs_leased on private.pass_jobs (wallet, urgent, leased_until) where leased_until > '-infinity';

alter table private.closed_shops
  add column closed_at timestamptz not null default now(),
  add column after_serial text default '';

alter table private.sweeps
  add column wallet public.card_platform not null default 'apple',
  drop constraint sweeps_pkey,
  add primary key (id, wallet);
insert into private.sweeps (id, business_id, after_serial, due_at, wallet)
select id, business_id, after_serial, due_at, 'google' from private.sweeps where google_too;
alter table private.sweeps alter column wallet drop default, drop column google_too;
create index on private.sweeps (wallet, due_at);

create type public.google_purpose as enum ('bulk', 'stamp', 'enrolment');
create unlogged table private.google_calls (counts_until timestamptz not null);
alter table private.google_calls enable row level security;
