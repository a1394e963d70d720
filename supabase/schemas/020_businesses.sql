-- A shop.

create type public.business_type as enum (
  'cafe', 'bakery', 'restaurant', 'takeaway', 'ice_cream', 'bar',
  'hairdresser', 'barber', 'beauty', 'nails', 'other'
);

create table public.businesses (
  id uuid primary key default gen_random_uuid(),
  -- Null while a closed shop is being cleared.
  owner_id uuid references auth.users on delete cascade,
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
  time_zone text not null default 'UTC' check (char_length(time_zone) <= 64),
  reminder_enabled boolean not null default false,
  reminder_days int not null default 30 check (reminder_days between 7 and 180),
  reminder_text text not null default 'We miss you! Your stamps are waiting.'
    check (char_length(reminder_text) between 1 and 150 and reminder_text ~ '\S'),
  created_at timestamptz not null default now(),
  -- The last save of the design: which run of the app made it, and its number in that run.
  design_editor text check (char_length(design_editor) <= 40),
  design_edit int,
  constraint businesses_location_check check ((lat is null) = (lng is null))
);
create index on public.businesses (owner_id);

alter table public.businesses enable row level security;
grant select, insert, update, delete on public.businesses to service_role;
grant select on public.businesses to authenticated;

-- Trying the name is many times faster than pg_timezone_names, which reads every zone's file.
create function private.known_zone(name text) returns text
language plpgsql stable as $$
begin
  if char_length(name) > 64 then
    perform private.refuse('invalid', 'The time zone has at most 64 characters.');
  end if;
  perform now() at time zone name;
  -- Postgres reads a bare offset with the opposite sign, so a name with no area, such as Japan, must be listed.
  return case when name like '%/%' or name in (select z.name from pg_timezone_names z) then name else 'UTC' end;
exception when data_exception then
  return 'UTC';
end $$;
