-- Giving a customer a card.

create function public.enrol_design(token text) returns json
language sql stable security definer set search_path = '' as $$
  select private.design_json(b) from public.businesses b where b.enrol_token = token
$$;
grant execute on function public.enrol_design to service_role;

create function public.enrol_card(business uuid, wallet public.card_platform, visitor_key text) returns json
language plpgsql security definer set search_path = '' as $$
declare
  hash bytea := sha256(convert_to(visitor_key, 'utf8'));
  pass private.passes;
begin
  perform private.lock_ledger(business);
  update private.passes p set visitor = null from public.cards c
  where p.business_id = business and p.visitor = hash and c.serial = p.serial and c.deleted;
  select * into pass from private.passes where business_id = business and visitor = hash and platform = wallet;

  if not found then
    if (
      select count(*) from private.passes
      where business_id = business and platform in ('apple', 'google') and visitor is not null
        and created_at > now() - interval '1 hour'
    ) >= 1000 then
      perform private.refuse('too_many_cards', 'This shop has given out a lot of cards in the last hour. Please try again later.');
    end if;
    insert into public.cards (business_id, platform) values (business, wallet) returning serial into pass.serial;
    update private.passes set visitor = hash where serial = pass.serial returning * into pass;
  end if;
  return json_build_object('serial', pass.serial, 'secret', pass.secret);
end $$;
grant execute on function public.enrol_card to service_role;
