-- What we know of a pass in its wallet.

-- `update` is `current` once the wallet's service has taken the last change. Only the phone knows what it shows.
create function private.pass_state(card public.cards) returns json
language sql stable as $$
  select json_build_object(
    'wallet', card.platform,
    'in_wallet', private.wallet_holding(card.serial) is not null,
    'update', case
      when j.due_at = 'infinity' then 'given_up'
      when j.refusals > 0 then 'retrying'
      when j.target is not null or exists (
        select from private.sweeps s
        where s.business_id = card.business_id and s.wallet = card.platform and s.after_serial < card.serial
      ) then 'sending'
      else 'current' end,
    'since', j.since,
    'answer', j.answer
  )
  from (select) one left join (
    select * from private.pass_jobs
    where target in (card.serial, card.business_id::text) and wallet = card.platform
    order by refusals desc limit 1
  ) j on true
$$;

create function public.card_pass(card_id uuid) returns json
language plpgsql stable security definer set search_path = '' as $$
declare
  card public.cards := private.own_card(private.caller(), card_id);
begin
  return private.pass_state(card)::jsonb || jsonb_build_object('offers', array(select * from private.open_offers(card.id)));
end $$;
grant execute on function public.card_pass to authenticated;

create function public.resend_pass(card_id uuid) returns void
language plpgsql security definer set search_path = '' as $$
declare
  card public.cards := private.own_card(private.calling_owner(), card_id);
begin
  perform private.lock_ledger(card.business_id);
  -- A new version, or a phone that believes itself up to date would fetch nothing.
  update private.passes set version = version + 1 where serial = card.serial;
  perform private.mark_pass_due(card.serial, card.business_id, urgent => true, messages_changed => true);
  perform private.mark_due(target, business_id, wallet, urgent => false) from private.pass_jobs
  where target = card.business_id::text and wallet = card.platform and refusals > 0;
  perform private.deliver_missed(card);
end $$;
grant execute on function public.resend_pass to authenticated;

-- A shop's passes that have been out of date for 5 minutes, because a wallet refuses them or no worker runs.
-- Null when there are none. A large update that only waits its turn is not stuck, and one that was given up
-- counts for a week.
create function private.stuck_updates(business uuid) returns json
language sql stable as $$
  select json_build_object('count', count(*), 'since', min(since), 'answer', mode() within group (order by answer))
  from (
    select since, answer from private.pass_jobs
    where wallet in ('apple', 'google') and urgent in (true, false) and business_id = business
      and (urgent or answer is not null) and (due_at < 'infinity' or since > now() - interval '7 days')
    union all
    select due_at, null from private.sweeps where business_id = business and wallet = 'apple'
  ) waiting
  where since < now() - interval '5 minutes'
  having count(*) > 0
$$;
