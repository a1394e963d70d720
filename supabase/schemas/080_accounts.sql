-- Starting a shop, and leaving.

-- Null for an account in no shop. Otherwise it refuses whom `caller` refuses.
create function private.caller_if_member() returns public.members
language sql stable as $$
  select private.caller() from public.members where user_id = auth.uid() and not revoked
$$;

-- Null for an account that belongs to no shop.
create function public.my_membership() returns json
language plpgsql stable security definer set search_path = '' as $$
declare
  m public.members := private.caller_if_member();
begin
  return (
    select json_build_object(
      'member', json_build_object('id', m.id, 'role', m.role, 'device_name', m.device_name),
      'shop', private.shop_json(b, s)
    )
    from public.businesses b join public.subscriptions s on s.business_id = b.id where b.id = m.business_id
  );
end $$;
grant execute on function public.my_membership to authenticated;

-- Always an object, so that a reply which was cut short cannot read as "no shop".
create function public.my_account() returns json
language sql stable security definer set search_path = '' as $$
  select json_build_object(
    'membership', public.my_membership(),
    'deleted', not exists (select from auth.users where id = auth.uid())
  )
$$;
grant execute on function public.my_account to authenticated;

-- Takes an account's attempts one at a time, so that parallel ones cannot pass the limits.
create function private.require_newcomer() returns void
language plpgsql set search_path = '' as $$
begin
  perform pg_advisory_xact_lock(hashtextextended(auth.uid()::text, 0));
  if not exists (select from auth.users where id = auth.uid()) then
    perform private.refuse('revoked', 'This account was deleted.');
  elsif (private.caller_if_member()).id is not null then
    perform private.refuse('already_member', 'This account already belongs to a shop.');
  end if;
  perform private.require_session(private.session_id());
end $$;

-- The session that starts or joins a shop has earned its way in, even if it was revoked before.
create function private.add_member(business uuid, role public.member_role, device_name text) returns json
language plpgsql as $$
begin
  insert into public.members (business_id, user_id, role, device_name)
  values (business, auth.uid(), role, device_name);
  delete from private.revoked_sessions where user_id = auth.uid() and session_id = private.session_id();
  return public.my_membership();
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
  return private.add_member(business, 'owner', 'Owner');
end $$;
grant execute on function public.create_business to authenticated;

create function public.can_give_up_shop() returns boolean
language plpgsql stable security definer set search_path = '' as $$
declare
  business uuid := (private.calling_owner()).business_id;
begin
  -- The order keeps the search on the shop's index.
  return (select id from public.cards where business_id = business and not deleted order by revision limit 1) is null
    and not exists (select from private.purchases where business_id = business);
end $$;
grant execute on function public.can_give_up_shop to authenticated;

-- For someone who started a shop when they meant to join one. The account stays.
create function public.give_up_shop() returns void
language plpgsql security definer set search_path = '' as $$
declare
  business uuid := (private.calling_owner()).business_id;
begin
  perform private.lock_ledger(business);
  if not public.can_give_up_shop() then
    perform private.refuse('shop_in_use', 'This shop has cards or a purchase, so it cannot be given up.');
  end if;
  perform private.close_shop(business);
end $$;
grant execute on function public.give_up_shop to authenticated;

-- An owner's shop goes with the account, so holding a signed-in tablet is not enough. A staff member's events stay.
create function public.delete_account() returns void
language plpgsql security definer set search_path = '' as $$
declare
  member public.members := private.caller_if_member();
begin
  if not exists (select from auth.users where id = auth.uid()) then
    return;
  end if;
  perform private.require_session(private.session_id());
  if member.role = 'owner' and not exists (
    select from auth.sessions where id = private.session_id() and created_at > now() - interval '5 minutes'
  ) then
    perform private.refuse('sign_in_again', 'To delete your shop, first give your password or a new code.');
  end if;

  perform private.close_shop(id) from public.businesses where owner_id = auth.uid();
  update public.members set revoked = true where user_id = auth.uid() and not revoked;
  delete from auth.users where id = auth.uid();
end $$;
grant execute on function public.delete_account to authenticated;
