-- Handing a message to the queue, and counting what becomes of it. Callers hold the shop's lock.

-- Adds to a message's counts. It is settled once no job or sweep carries it.
create function private.count_delivery(message uuid, now_told int, now_absent int, now_given_up int) returns void
language plpgsql as $$
declare
  carried boolean := exists (select from private.sweeps where id = message)
    or exists (select from private.pass_jobs where message_ids <> '{}' and message_ids @> array[message]);
begin
  update public.messages set
    told = told + now_told,
    not_in_wallet = not_in_wallet + now_absent,
    given_up = given_up + now_given_up,
    trying = case when carried then greatest(trying - now_told - now_absent - now_given_up, 1) else 0 end,
    status = case when given_up + now_given_up > 0 then 'failed' when carried then status else 'sent' end,
    sent_at = case when given_up + now_given_up = 0 and not carried then now() end
  where id = message;
end $$;

create function private.deliver(m public.messages) returns void
language plpgsql as $$
declare
  pass_serial text := (select serial from public.cards where id = m.card_id);
  absent boolean := false;
begin
  update public.messages set status = 'queued', told = 0, not_in_wallet = 0, given_up = 0,
    trying = case when m.card_id is not null then 1
      else (select count(*) from public.cards c where c.business_id = m.business_id and not c.deleted) end
  where id = m.id;

  if m.card_id is null then
    perform private.mark_shop_due(m.business_id, m.id, now(), google_cards_too => false);
  else
    update private.passes set version = version + 1 where serial = pass_serial;
    absent := not private.mark_pass_due(pass_serial, m.business_id, urgent => m.kind = 'offer',
      messages_changed => true, message => m.id);
  end if;
  perform private.count_delivery(m.id, 0, absent::int, 0);
end $$;

-- Tries again what is on a card's pass and never reached a wallet.
create function private.deliver_missed(card public.cards) returns void
language plpgsql as $$
begin
  perform private.deliver(m) from private.own_messages(card) m where m.told = 0 and m.trying = 0;
end $$;

create function private.message_written() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform private.lock_ledger(new.business_id);
  perform private.offers_changed(new.card_id) where new.kind = 'offer';
  perform private.deliver(new);
  return null;
end $$;

create trigger message_written after insert on public.messages
  for each row when (new.status = 'queued') execute function private.message_written();

-- What became of a message, in a word.
create function private.delivery_of(m public.messages) returns text
language sql immutable as $$
  select case
    when m.trying > 0 then case m.status when 'failed' then 'retrying' else 'sending' end
    when m.given_up > 0 then case when m.told = 0 then 'failed' else 'partly_sent' end
    when m.told = 0 then 'not_in_wallet'
    else 'sent'
  end
$$;
