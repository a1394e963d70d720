set statement_timeout = 0;
select private.lock_all_tables();

alter table public.members
  add column last_contact_at timestamptz,
  add column app_version text check (char_length(app_version) <= 40);

alter table public.businesses alter column owner_id drop not null;

update public.businesses set time_zone = 'UTC' where char_length(time_zone) > 64;
alter table public.businesses add check (char_length(time_zone) <= 64);

create table private.revoked_sessions (
  user_id uuid not null references auth.users on delete cascade,
  session_id uuid not null,
  primary key (user_id, session_id)
);
alter table private.revoked_sessions enable row level security;
