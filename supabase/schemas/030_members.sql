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
  created_at timestamptz not null default now()
);
create unique index members_one_active_per_account on public.members (user_id) where not revoked;
create index on public.members (business_id);

alter table public.members enable row level security;
grant select, insert, update, delete on public.members to service_role;
grant select on public.members to authenticated;

create function private.caller() returns public.members
language plpgsql stable security definer set search_path = '' as $$
declare
  member public.members;
begin
  select * into member from public.members where user_id = (select auth.uid()) and not revoked;
  if not found then
    perform private.refuse('revoked', 'Your access to this shop was removed.');
  end if;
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

-- How an Edge Function learns that its caller is an owner, and of what.
create function public.owned_business() returns uuid
language sql stable set search_path = '' as $$ select business_id from private.calling_owner() $$;
grant execute on function public.owned_business to authenticated;

create policy "members read their shop" on public.businesses for select to authenticated
  using (id = (select business_id from private.caller()));

create policy "members read their colleagues" on public.members for select to authenticated
  using (business_id = (select c.business_id from private.caller() c));
