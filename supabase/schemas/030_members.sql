-- Who is calling. Every write goes through a function that asks.

create type public.member_role as enum ('owner', 'staff');

create table public.members (
  id uuid primary key default gen_random_uuid(),
  business_id uuid not null references public.businesses on delete cascade,
  -- Null once the account is deleted: the row stays so that its events keep their device name.
  user_id uuid references auth.users on delete set null,
  role public.member_role not null,
  device_name text not null check (char_length(device_name) between 1 and 40 and device_name ~ '\S'),
  revoked boolean not null default false,
  created_at timestamptz not null default now(),
  -- When the member's till last reached the server, to the minute, and the version that it ran.
  last_contact_at timestamptz,
  app_version text check (char_length(app_version) <= 40)
);
create unique index members_one_active_per_account on public.members (user_id) where not revoked;
create index on public.members (business_id);

alter table public.members enable row level security;
grant select, insert, update, delete on public.members to service_role;
grant select on public.members to authenticated;

create function private.caller() returns public.members
language plpgsql stable security definer set search_path = '' as $$
declare
  account uuid := auth.uid();
  session uuid := private.session_id();
  member public.members;
begin
  select * into member from public.members where user_id = account and not revoked
    and not exists (select from private.revoked_sessions r where r.user_id = account and r.session_id = session);
  if not found then
    perform private.refuse('revoked', 'Your access to this shop was removed.');
  end if;
  perform private.require_session(session);
  return member;
end $$;
-- Policies run with the caller's rights.
grant execute on function private.caller to authenticated;

create function private.calling_owner() returns public.members
language plpgsql stable security definer set search_path = '' as $$
declare
  member public.members := private.caller();
begin
  if member.role <> 'owner' then
    perform private.refuse('owner_only', 'Only the owner can do this.');
  end if;
  return member;
end $$;
grant execute on function private.calling_owner to authenticated;

-- Every request of a till passes here, so it writes at most once a minute and never waits for a lock.
create function private.note_contact(member public.members, app_version text) returns void
language plpgsql as $$
begin
  if member.last_contact_at > now() - interval '1 minute' then
    return;
  end if;
  update public.members m
  set last_contact_at = now(), app_version = coalesce(left(note_contact.app_version, 40), m.app_version)
  where m.id = (select id from public.members where id = member.id for no key update skip locked);
end $$;

-- How an Edge Function learns that its caller is an owner, and of what.
create function public.owned_business() returns uuid
language sql stable set search_path = '' as $$ select business_id from private.calling_owner() $$;
grant execute on function public.owned_business to authenticated;

create policy "members read their shop" on public.businesses for select to authenticated
  using (id = (select business_id from private.caller()));

create policy "members read their colleagues" on public.members for select to authenticated
  using (business_id = (select c.business_id from private.caller() c));
