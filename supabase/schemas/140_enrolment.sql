-- Giving a customer a card. `visitor_key` is the random number by which a browser gets the same card again.

create function private.visitor_hash(visitor_key text) returns bytea
language sql stable as $$ select sha256(convert_to(visitor_key, 'utf8')) $$;

-- A replaced card leads nowhere, since its browser may be on a phone that was lost.
create function private.cards_of_visitor(business uuid, visitor_key text) returns setof public.cards
language sql stable as $$
  select c.* from private.passes p join public.cards c using (serial)
  where p.business_id = business and p.visitor = private.visitor_hash(visitor_key) and not c.deleted
$$;

-- What the page shows: the design, this browser's card if it has one, and the badges that the operator has supplied.
create function public.enrol_page(token text, visitor_key text, wallet public.card_platform default null) returns json
language plpgsql stable security definer set search_path = '' as $$
begin
  return (
    select json_build_object(
      'design', private.design_json(b),
      'card', (
        select json_build_object('code', c.code, 'stamps', c.stamps, 'rewards_open', c.rewards_open)
        from private.cards_of_visitor(b.id, visitor_key) c where c.platform = coalesce(wallet, c.platform)
        order by c.rewards_open desc, c.stamps desc limit 1),
      'badges', array(select name from storage.objects where bucket_id = 'badges'))
    from public.businesses b where b.enrol_token = token
  );
end $$;
grant execute on function public.enrol_page to service_role;

-- One source may be a whole shop's Wi-Fi on its opening day, yet must not use up the shop's allowance.
create function private.admit_card(business uuid, source text) returns void
language plpgsql as $$
begin
  if source is not null then
    if not private.spend_allowance(business, 'cards an hour from ' || source, 150, '1 hour')
      or not private.spend_allowance(business, 'cards a day from ' || source, 600, '1 day')
    then
      perform private.refuse('too_many_cards',
        'A lot of cards have been added from this network. Switch between Wi-Fi and mobile data, or try again later.');
    end if;
  end if;
  if not private.spend_allowance(business, 'cards an hour', 1000, '1 hour') then
    perform private.refuse('too_many_cards', 'This shop has given out a lot of cards in the last hour. Please try again later.');
  end if;
end $$;

-- `source` stands for the network that asks.
create function public.enrol_card(business uuid, wallet public.card_platform, visitor_key text, source text default null)
returns json language plpgsql security definer set search_path = '' as $$
declare
  card_serial text;
begin
  perform private.lock_ledger(business);
  select serial into card_serial from private.cards_of_visitor(business, visitor_key) where platform = wallet;
  if not found then
    perform private.admit_card(business, source);
    insert into public.cards (business_id, platform) values (business, wallet) returning serial into card_serial;
    update private.passes set visitor = private.visitor_hash(visitor_key) where serial = card_serial;
  end if;
  return (select json_build_object('serial', serial, 'secret', secret) from private.passes where serial = card_serial);
end $$;
grant execute on function public.enrol_card to service_role;
