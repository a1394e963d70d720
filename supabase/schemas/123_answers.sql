-- What a till is told of each action.

-- A refused action that its till had undone comes to nothing, so its own receipt is marked too.
create function private.cause_of_refusal(refused private.scan_receipts, action jsonb, context jsonb, goal int)
returns text language plpgsql as $$
begin
  if action->>'kind' = 'undo' then
    update private.scan_receipts r set cause = 'taken_back'
    where r.business_id = refused.business_id and r.client_id = action->>'undoes' and r.reason is not null
      and r.member_id = refused.member_id and refused.at <= r.at + interval '5 minutes';
    return case when found then 'taken_back' end;
  elsif refused.reason not in ('no_reward', 'offer_used') then
    return null;
  elsif exists (select from public.messages m where m.id = refused.offer_id and m.closed_as <> 'used') then
    return 'withdrawn';
  end if;

  return coalesce((
    select case r.reason when 'cannot_undo' then 'undo_refused' else 'stamp_refused' end from private.scan_receipts r
    where r.business_id = refused.business_id and r.reason in ('subscription_expired', 'cannot_undo') and r.cause is null
      and r.client_id = any (array(select jsonb_array_elements_text(context->'needs')))
    order by 1 limit 1
  ), case when refused.reason = 'no_reward' and goal > (context->>'goal')::int then 'goal_raised' end);
end $$;

-- Applies an action the first time it is seen, and answers from its receipt ever after.
create function private.answer_action(
  member public.members, action jsonb, context jsonb, sent_at timestamptz, goal int, service_ends timestamptz
) returns json language plpgsql as $$
declare
  receipt private.scan_receipts;
  card public.cards;
  hash uuid := md5(action::text)::uuid;
begin
  select * into receipt from private.scan_receipts r
  where r.business_id = member.business_id and r.client_id = action->>'client_id';

  if action->>'client_id' is null or receipt.contents_hash <> hash then
    receipt.reason := 'invalid';
    receipt.cause := null;
  elsif not found then
    select * into card from public.cards c where c.serial = action->>'serial';
    if card.business_id <> member.business_id then
      card := null;
    end if;
    -- What a till did before it knew of a move counts on the new card.
    while card.replaced_by is not null loop
      select * into card from public.cards c where c.id = card.replaced_by;
    end loop;

    receipt := private.apply_action(
      (member.business_id, action->>'client_id', hash, member.id, card.id,
        private.time_of_action((action->>'at')::timestamptz, sent_at, context), null, null, null, clock_timestamp(),
        case when action->>'kind' = 'use_offer' then action->>'offer' end, action @> '{"typed": true}')::private.scan_receipts,
      card, action, goal, service_ends);
    if receipt.reason is not null then
      receipt.at := coalesce(receipt.at, now());
      receipt.cause := private.cause_of_refusal(receipt, action, context, goal);
    end if;
    insert into private.scan_receipts values (receipt.*);
  end if;

  if receipt.reason is null then
    return json_build_object('client_id', receipt.client_id, 'status', 200, 'revision', receipt.revision);
  end if;
  return json_strip_nulls(json_build_object(
    'client_id', action->>'client_id',
    'status', case receipt.reason
      when 'invalid' then 400 when 'subscription_expired' then 402 when 'unknown_card' then 404
      when 'unknown_offer' then 404 when 'card_removed' then 410 else 409 end,
    'reason', receipt.reason,
    'cause', receipt.cause
  ));
end $$;
