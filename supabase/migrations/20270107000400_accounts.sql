-- Starting a shop, joining one, and leaving.

create table private.invites (
  code text primary key default private.random_code(8),
  business_id uuid not null references public.businesses on delete cascade,
  expires_at timestamptz not null default now() + interval '24 hours'
);
create index on private.invites (business_id);

create table private.invite_guesses (
  user_id uuid not null references auth.users on delete cascade,
  at timestamptz not null default now()
);
create index on private.invite_guesses (user_id);

alter table private.invites enable row level security;
alter table private.invite_guesses enable row level security;

-- Null for an account that belongs to no shop, which sends it to Onboarding.
create function public.my_membership() returns json
language sql stable security definer set search_path = '' as $$
  select json_build_object(
    'member', json_build_object('id', m.id, 'role', m.role, 'device_name', m.device_name),
    'shop', private.shop_json(b, s)
  )
  from public.members m
  join public.businesses b on b.id = m.business_id
  join public.subscriptions s on s.business_id = b.id
  where m.user_id = auth.uid() and not m.revoked
$$;

-- Takes an account's attempts one at a time, so that parallel ones cannot pass the limits.
create function private.require_newcomer() returns void
language plpgsql set search_path = '' as $$
begin
  perform pg_advisory_xact_lock(hashtextextended(auth.uid()::text, 0));
  if not exists (select from auth.users where id = auth.uid()) then
    perform private.refuse('revoked', 'This account was deleted.');
  elsif public.my_membership() is not null then
    perform private.refuse('already_member', 'This account already belongs to a shop.');
  end if;
end $$;

-- Trying the name is many times faster than pg_timezone_names, which reads every zone's file.
create function private.known_zone(name text) returns text
language plpgsql stable as $$
begin
  perform now() at time zone name;
  -- Postgres reads a bare offset with the opposite sign, so a name with no area, such as Japan, must be listed.
  return case when name like '%/%' or name in (select z.name from pg_timezone_names z) then name else 'UTC' end;
exception when data_exception then
  return 'UTC';
end $$;

create function public.create_business(
  name text, type public.business_type, stamp_goal int default 10, time_zone text default null
) returns json
language plpgsql security definer set search_path = '' as $$
declare
  business uuid;
  symbol text := case type
    when 'cafe' then 'coffee' when 'bakery' then 'food-croissant' when 'restaurant' then 'silverware-fork-knife'
    when 'takeaway' then 'hamburger' when 'ice_cream' then 'ice-cream' when 'bar' then 'glass-cocktail'
    when 'hairdresser' then 'content-cut' when 'barber' then 'mustache' when 'beauty' then 'spa'
    when 'nails' then 'shimmer' else 'star' end;
begin
  perform private.require_newcomer();
  if type is null then
    perform private.refuse('invalid', 'Choose a business type.');
  elsif stamp_goal is null or stamp_goal not between 1 and 30 then
    perform private.refuse('invalid', 'The stamp goal is from 1 to 30.');
  end if;

  -- Draws again when the random serial prefix is taken.
  while business is null loop
    insert into public.businesses (owner_id, name, type, stamp_goal, stamp_icon, time_zone)
    values (auth.uid(), private.typed_text(name, 'The business name', 40), type, stamp_goal, symbol,
      private.known_zone(time_zone))
    on conflict do nothing
    returning id into business;
  end loop;

  insert into public.subscriptions (business_id) values (business);
  insert into public.members (business_id, user_id, role, device_name)
  values (business, auth.uid(), 'owner', 'Owner');
  return public.my_membership();
end $$;

create function public.create_invite() returns json
language plpgsql security definer set search_path = '' as $$
declare
  business uuid := (private.calling_owner()).business_id;
  invite private.invites;
begin
  delete from private.invites where business_id = business and expires_at <= now();
  if (select count(*) from private.invites where business_id = business) >= 50 then
    perform private.refuse('too_many_invites', 'You have 50 unused invite codes. Each expires after 24 hours.');
  end if;
  insert into private.invites (business_id) values (business) returning * into invite;
  return json_build_object('code', invite.code, 'expires_at', invite.expires_at);
end $$;

-- A wrong code answers null instead of raising, since an error would roll back the count of guesses.
create function public.join_business(code text, device_name text) returns json
language plpgsql security definer set search_path = '' as $$
declare
  device text := private.typed_text(device_name, 'The device name', 40);
  business uuid;
begin
  perform private.require_newcomer();
  delete from private.invite_guesses where user_id = auth.uid() and at < now() - interval '1 hour';
  if (select count(*) from private.invite_guesses where user_id = auth.uid()) >= 10 then
    perform private.refuse('too_many_guesses', 'Too many wrong codes. Try again in an hour.');
  end if;

  delete from private.invites i where i.code = join_business.code and i.expires_at > now()
  returning i.business_id into business;
  if business is null then
    insert into private.invite_guesses (user_id) values (auth.uid());
    return null;
  end if;

  insert into public.members (business_id, user_id, role, device_name)
  values (business, auth.uid(), 'staff', device);
  return public.my_membership();
end $$;

create function public.list_staff() returns json
language plpgsql stable set search_path = '' as $$
declare
  business uuid := (private.calling_owner()).business_id;
begin
  return to_json(array(
    select json_build_object('id', id, 'device_name', device_name, 'created_at', created_at)
    from public.members where business_id = business and role = 'staff' and not revoked order by created_at
  ));
end $$;

create function public.revoke_member(member_id uuid) returns void
language plpgsql security definer set search_path = '' as $$
declare
  business uuid := (private.calling_owner()).business_id;
begin
  update public.members set revoked = true where id = member_id and business_id = business and role = 'staff';
  if not found then
    perform private.refuse('unknown_member', 'That is not a staff device of this shop.');
  end if;
end $$;

-- An owner's shop goes with the account. A staff member's events stay.
create function public.delete_account() returns void
language plpgsql security definer set search_path = '' as $$
begin
  perform private.lock_ledger(id) from public.businesses where owner_id = auth.uid();
  delete from public.businesses where owner_id = auth.uid();
  update public.members set revoked = true where user_id = auth.uid() and not revoked;
  delete from auth.users where id = auth.uid();
end $$;

grant execute on function public.my_membership, public.create_business, public.create_invite,
  public.join_business, public.list_staff, public.revoke_member, public.delete_account to authenticated;
