-- An offer stays open until it is used or withdrawn. Whoever changes one holds the shop's lock.

create function private.open_offers(card uuid) returns setof json
language sql stable as $$
  select json_build_object('id', id, 'text', text) from public.messages
  where card_id = card and kind = 'offer' and closed_as is null order by created_at
$$;

-- Sends a card's offers to the tills and to its pass. Answers the card's new revision.
create function private.offers_changed(card uuid) returns bigint
language plpgsql as $$
declare
  changed public.cards;
begin
  -- Writing a column that tills hold is what numbers a change.
  update public.cards set last_stamp_at = last_stamp_at where id = card returning * into changed;
  perform private.mark_pass_due(changed.serial, changed.business_id, urgent => true, messages_changed => true);
  return changed.revision;
end $$;

-- Closes an open offer as `used` or `withdrawn`, or makes a used one `open` again.
-- Answers the card's new revision, or null when nothing changed.
create function private.set_offer(card uuid, offer uuid, state text) returns bigint
language plpgsql as $$
begin
  update public.messages set closed_as = nullif(state, 'open')::public.offer_end, quiet = true
  where id = offer and card_id = card and kind = 'offer'
    and case state when 'open' then closed_as = 'used' and text is not null else closed_as is null end;
  return case when found then private.offers_changed(card) end;
end $$;

-- An offer that is closed already stays as it is.
create function public.withdraw_offer(message_id uuid) returns void
language plpgsql security definer set search_path = '' as $$
declare
  business uuid := (private.calling_owner()).business_id;
begin
  perform private.lock_ledger(business);
  perform private.set_offer(card_id, id, 'withdrawn') from public.messages
  where id = message_id and business_id = business and kind = 'offer';
  if not found then
    perform private.refuse('unknown_offer', 'Not an offer of this business.');
  end if;
end $$;
grant execute on function public.withdraw_offer to authenticated;

create function private.move_offers(from_card uuid, to_card uuid) returns void
language plpgsql as $$
declare
  offer uuid;
begin
  for offer in
    update public.messages set card_id = to_card, quiet = told is distinct from 0, trying = 0
    where card_id = from_card and kind = 'offer' and closed_as is null returning id
  loop
    update private.pass_jobs set message_ids = array_remove(message_ids, offer)
    where target = (select serial from public.cards where id = from_card);
  end loop;
  if found then
    perform private.offers_changed(id), private.deliver_missed(c) from public.cards c where id = to_card;
  end if;
end $$;

create function private.erase_messages(card uuid) returns void
language sql as $$
  update public.messages set text = null, closed_as = case when kind = 'offer' then coalesce(closed_as, 'withdrawn') end
  where card_id = card
$$;
