-- Starting a shop, and leaving.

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
grant execute on function public.my_membership to authenticated;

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
grant execute on function public.create_business to authenticated;

-- An owner's shop goes with the account. A staff member's events stay.
create function public.delete_account() returns void
language plpgsql security definer set search_path = '' as $$
begin
  perform private.lock_ledger(id) from public.businesses where owner_id = auth.uid();
  delete from public.businesses where owner_id = auth.uid();
  update public.members set revoked = true where user_id = auth.uid() and not revoked;
  delete from auth.users where id = auth.uid();
end $$;
grant execute on function public.delete_account to authenticated;
