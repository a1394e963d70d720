-- The data model. `public` is what the API can see; `private` is reached only through functions.

create schema private;
grant usage on schema private to authenticated;

-- A function is callable only once a migration grants it.
alter default privileges revoke execute on functions from public;
alter default privileges in schema public revoke all on functions from anon, authenticated;
alter default privileges in schema public revoke all on tables from anon, authenticated;
alter default privileges in schema public revoke all on sequences from anon, authenticated;

create type public.business_type as enum (
  'cafe', 'bakery', 'restaurant', 'takeaway', 'ice_cream', 'bar',
  'hairdresser', 'barber', 'beauty', 'nails', 'other'
);
create type public.member_role as enum ('owner', 'staff');
create type public.subscription_status as enum ('trial', 'active', 'grace', 'expired');
create type public.subscription_plan as enum ('monthly', 'yearly');
create type public.card_platform as enum ('apple', 'google');
create type public.event_kind as enum ('stamp', 'redeem', 'offer');
create type public.message_kind as enum ('broadcast', 'offer', 'reminder');
create type public.message_status as enum ('queued', 'sent', 'failed');

-- Crockford base 32. 256 is a multiple of 32, so every character is equally likely.
create function private.random_code(size int) returns text
language sql volatile security definer set search_path = '' as $$
  select string_agg(substr('0123456789ABCDEFGHJKMNPQRSTVWXYZ', get_byte(bytes, i) % 32 + 1, 1), '')
  from extensions.gen_random_bytes(size) bytes, generate_series(0, size - 1) i
$$;

create table public.businesses (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null references auth.users on delete cascade,
  name text not null check (char_length(name) between 1 and 40 and name ~ '\S'),
  type public.business_type not null,
  color_bg text not null default '#0D2E2A' check (color_bg ~* '^#[0-9A-F]{6}$'),
  color_fg text not null default '#F4EFE6' check (color_fg ~* '^#[0-9A-F]{6}$'),
  -- Both picture addresses are relative to the `pictures` bucket.
  logo_url text check (char_length(logo_url) <= 500),
  stamp_icon text not null default 'star' check (stamp_icon ~ '^[a-z0-9-]{1,40}$'),
  -- When set, it is drawn in place of stamp_icon.
  stamp_image_url text check (char_length(stamp_image_url) <= 500),
  stamp_goal int not null default 10 check (stamp_goal between 1 and 30),
  reward_text text not null default 'One on the house'
    check (char_length(reward_text) between 1 and 60 and reward_text ~ '\S'),
  lat double precision check (lat between -90 and 90),
  lng double precision check (lng between -180 and 180),
  enrol_token text not null unique default private.random_code(21) check (enrol_token ~ '^[\w-]{21}$'),
  serial_prefix text not null unique default private.random_code(5),
  time_zone text not null default 'UTC',
  reminder_enabled boolean not null default false,
  reminder_days int not null default 30 check (reminder_days between 7 and 180),
  reminder_text text not null default 'We miss you! Your stamps are waiting.'
    check (char_length(reminder_text) between 1 and 150 and reminder_text ~ '\S'),
  created_at timestamptz not null default now(),
  constraint businesses_location_check check ((lat is null) = (lng is null))
);
create index on public.businesses (owner_id);

create table public.members (
  id uuid primary key default gen_random_uuid(),
  business_id uuid not null references public.businesses on delete cascade,
  -- Null once the account is deleted: the row stays so that its events keep their device name.
  user_id uuid references auth.users on delete set null,
  role public.member_role not null,
  device_name text not null check (char_length(device_name) between 1 and 40 and device_name ~ '\S'),
  revoked boolean not null default false,
  created_at timestamptz not null default now()
);
create unique index members_one_active_per_account on public.members (user_id) where not revoked;
create index on public.members (business_id);

create table public.subscriptions (
  business_id uuid primary key references public.businesses on delete cascade,
  status public.subscription_status not null default 'trial',
  trial_ends_at timestamptz not null default now() + interval '720 hours',
  period_ends_at timestamptz,
  grace_ends_at timestamptz,
  plan public.subscription_plan
);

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
  unique (business_id, code)
);
create index cards_by_revision on public.cards (business_id, revision);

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

create table public.messages (
  id uuid primary key default gen_random_uuid(),
  business_id uuid not null references public.businesses on delete cascade,
  card_id uuid references public.cards on delete cascade,
  kind public.message_kind not null,
  text text not null check (char_length(text) between 1 and 150 and text ~ '\S'),
  status public.message_status not null default 'queued',
  sent_at timestamptz,
  client_id text check (client_id ~ '^[A-Za-z0-9_-]{21}$'),
  created_at timestamptz not null default now(),
  unique (business_id, client_id),
  constraint messages_audience_check check ((card_id is null) = (kind = 'broadcast'))
);
create index messages_by_time on public.messages (business_id, created_at, id);
create index messages_by_card on public.messages (card_id, created_at);
create index messages_broadcasts on public.messages (business_id, created_at) where card_id is null;

-- A registration outlives its card for a while, since the phone must be told that the pass is void.
create table public.device_registrations (
  id uuid primary key default gen_random_uuid(),
  card_id uuid references public.cards on delete set null,
  serial text,
  device_library_id text not null check (char_length(device_library_id) between 1 and 200),
  push_token text check (char_length(push_token) between 1 and 400),
  unique (serial, device_library_id)
);
create index on public.device_registrations (card_id);
create index on public.device_registrations (device_library_id);
