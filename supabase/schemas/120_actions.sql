-- What one of a till's actions does to a card. The shop's ledger is locked throughout.

-- Every full goal becomes a reward and the rest stay, also on a card above a lowered goal. Writes nothing.
create function private.add_stamps(card public.cards, added int, goal int) returns public.cards
language plpgsql immutable as $$
begin
  card.rewards_open := card.rewards_open + (card.stamps + added) / goal;
  card.stamps := (card.stamps + added) % goal;
  return card;
end $$;

-- A time outside these years would put a date on the card that no till could read.
create domain private.device_time as timestamptz check (value between '1900-01-01Z' and '2900-01-01Z');

-- An action's age is right on a device whose clock is wrong, unless the clock changed before it was sent.
-- The till's bounds show when it did.
create function private.time_of_action(at private.device_time, sent_at private.device_time, context jsonb)
returns timestamptz language plpgsql stable strict as $$
declare
  by_age timestamptz := now() - (sent_at - at);
  believed timestamptz := (context->>'believed_at')::private.device_time;
  earliest timestamptz := least(coalesce((context->>'not_before')::timestamptz, '-infinity'), now());
  latest timestamptz := now() - greatest((context->>'min_age_ms')::numeric(13), 0) * interval '1 millisecond';
begin
  return case
    when by_age between earliest and latest then by_age
    when believed between earliest and latest then believed
    else greatest(earliest, latest)
  end;
end $$;

-- Writes one action's event and its card. Its receipt gains the card's new revision, or the reason for writing nothing.
create function private.apply_action(
  inout receipt private.scan_receipts, card public.cards, action jsonb, goal int, service_ends timestamptz
) language plpgsql as $$
declare
  after public.cards := card;
  original public.stamp_events;
  kind text := action->>'kind';
  delta int := coalesce(action->'count', '1')::text::int;
begin
  after.last_visit_at := greatest(card.last_visit_at, receipt.at);
  after.undoable_client_id := receipt.client_id;

  if receipt.at is null or kind is null or kind not in ('stamp', 'redeem', 'use_offer', 'undo')
    or delta not between 1 and 10 then
    receipt.reason := 'invalid';
  elsif card.id is null then
    receipt.reason := 'unknown_card';
  elsif card.deleted then
    receipt.reason := 'card_removed';
  -- Offers and corrections have a client_id too, but no receipt.
  elsif exists (select from public.stamp_events e where e.card_id = card.id and e.client_id = receipt.client_id) then
    receipt.reason := 'invalid';
  elsif kind = 'stamp' then
    if receipt.at >= service_ends or now() > service_ends + interval '7 days' then
      receipt.reason := 'subscription_expired';
    end if;
    after := private.add_stamps(after, delta, goal);
    after.last_stamp_at := greatest(card.last_stamp_at, receipt.at);
  elsif kind = 'redeem' then
    if card.rewards_open = 0 then
      receipt.reason := 'no_reward';
    end if;
    delta := -1;
    after.rewards_open := card.rewards_open - 1;
  elsif kind = 'use_offer' then
    if private.set_offer(card.id, receipt.offer_id, 'used') is null then
      -- A closed offer stays behind when its card is moved, so it is looked for in the whole shop.
      perform from public.messages m
      where m.id = receipt.offer_id and m.business_id = card.business_id and m.closed_as is not null;
      receipt.reason := case when found then 'offer_used' else 'unknown_offer' end;
    end if;
    delta := -1;
  else
    select * into original from public.stamp_events e
    where e.card_id = card.id and e.client_id = action->>'undoes' and e.client_id = card.undoable_client_id
      and e.member_id = receipt.member_id and receipt.at <= e.at + interval '5 minutes';
    if not found then
      receipt.reason := 'cannot_undo';
    elsif original.offer_id is not null then
      perform private.set_offer(card.id, original.offer_id, 'open');
    end if;
    kind := original.kind;
    delta := -original.delta;
    after.stamps := original.stamps_before;
    after.rewards_open := original.rewards_before;
    after.last_visit_at := original.last_visit_before;
    after.last_stamp_at := original.last_stamp_before;
    after.undoable_client_id := null;
  end if;
  if receipt.reason is not null then
    return;
  end if;

  update public.cards
  set stamps = after.stamps, rewards_open = after.rewards_open, last_visit_at = after.last_visit_at,
    last_stamp_at = after.last_stamp_at, undoable_client_id = after.undoable_client_id
  where id = card.id
  returning revision into receipt.revision;

  insert into public.stamp_events (business_id, card_id, member_id, kind, delta, rewards_delta, client_id, at, typed,
    offer_id, undoes, revision, stamps_before, rewards_before, last_visit_before, last_stamp_before)
  values (card.business_id, card.id, receipt.member_id, kind::public.event_kind, delta, after.rewards_open - card.rewards_open,
    receipt.client_id, receipt.at, receipt.typed, coalesce(receipt.offer_id, original.offer_id), original.client_id,
    receipt.revision, card.stamps, card.rewards_open, card.last_visit_at, card.last_stamp_at);
end $$;
