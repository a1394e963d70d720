-- Both ends of Support. Nothing here writes.

create function private.card_for_support(card public.cards) returns json
language sql stable as $$
  select json_build_object('id', card.id, 'deleted', card.deleted, 'pass', private.pass_state(card))
$$;

-- For the Support screen: whether the shop's pass updates are stuck, and the state of one card's pass.
create function public.check_passes(card_code text default null) returns json
language sql stable security definer set search_path = '' as $$
  select json_build_object(
    'stuck', private.stuck_updates(member.business_id),
    'card', (
      select private.card_for_support(c) from public.cards c
      where c.business_id = member.business_id and c.code = card_code)
  )
  from private.caller() member
$$;
grant execute on function public.check_passes to authenticated;

-- For `npm run support`. `shop_id` may be only the start of an id. Null when there is no such shop.
create function public.support_report(shop_id text, card_code text default null, refused_id text default null)
returns json language plpgsql stable security definer set search_path = '' as $$
declare
  digits text := replace(shop_id, '-', '');
  shop public.businesses;
  receipt private.scan_receipts;
  card public.cards;
begin
  select * into shop from public.businesses
  where id between rpad(digits, 32, '0')::uuid and rpad(digits, 32, 'f')::uuid;
  if not found then
    return null;
  end if;
  select * into receipt from private.scan_receipts where business_id = shop.id and client_id = refused_id;
  select * into card from public.cards
  where business_id = shop.id and (code = card_code or card_code is null and id = receipt.card_id);

  return json_build_object(
    'shop', json_build_object('id', shop.id, 'name', shop.name, 'stamp_goal', shop.stamp_goal),
    'subscription', (select private.subscription_json(s) from public.subscriptions s where business_id = shop.id),
    'stuck', private.stuck_updates(shop.id),
    'tills', array(
      select json_build_object('id', id, 'name', device_name, 'role', role, 'revoked', revoked,
        'last_contact_at', last_contact_at, 'app_version', app_version)
      from public.members where business_id = shop.id order by revoked, created_at),
    'refusal', case when receipt.reason is not null then json_build_object(
      'reason', receipt.reason, 'cause', receipt.cause, 'at', receipt.at,
      'by', (select device_name from public.members where id = receipt.member_id),
      'card', (select code from public.cards where id = receipt.card_id)) end,
    'card', case when card.id is not null then private.card_for_support(card)::jsonb || jsonb_build_object(
      'code', card.code, 'stamps', card.stamps, 'rewards_open', card.rewards_open,
      'replaced_by', (select code from public.cards where id = card.replaced_by),
      'events', private.history_page(card.id)) end
  );
end $$;
grant execute on function public.support_report to service_role;
