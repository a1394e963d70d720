-- Sending a broadcast or an offer.

create type public.message_kind as enum ('broadcast', 'offer', 'reminder');

create type public.message_status as enum ('queued', 'sent', 'failed');

create type public.offer_end as enum ('used', 'withdrawn', 'lapsed');

create table public.messages (
  id uuid primary key default gen_random_uuid(),
  business_id uuid not null references public.businesses on delete cascade,
  card_id uuid references public.cards on delete cascade,
  kind public.message_kind not null,
  -- Null once its customer's card is removed.
  text text check (char_length(text) between 1 and 150 and text ~ '\S'),
  status public.message_status not null default 'queued',
  sent_at timestamptz,
  client_id text check (client_id ~ '^[A-Za-z0-9_-]{21}$'),
  created_at timestamptz not null default now(),
  -- An offer is open while this is null.
  closed_as public.offer_end,
  -- Its customer has had it before, so it comes onto a pass without a notification.
  quiet boolean not null default false,
  -- Its cards, by what became of it. `told` is null for a message that went out uncounted.
  told int,
  not_in_wallet int not null default 0,
  trying int not null default 0,
  given_up int not null default 0,
  unique (business_id, client_id),
  constraint messages_audience_check check ((card_id is null) = (kind = 'broadcast'))
);
create index messages_by_owner on public.messages (business_id, created_at, id) where kind <> 'reminder';
create index messages_reminders on public.messages (business_id, created_at, id) where kind = 'reminder';
create index messages_by_card on public.messages (card_id, created_at);
create index messages_broadcasts on public.messages (business_id, created_at) where card_id is null;
create index messages_open_offers on public.messages (card_id, created_at) where kind = 'offer' and closed_as is null;

alter table public.messages enable row level security;
grant select, insert, update, delete on public.messages to service_role;
grant select on public.messages to authenticated;
create policy "owners read their messages" on public.messages for select to authenticated
  using (business_id = (select c.business_id from private.calling_owner() c));

-- Null when a broadcast is possible now.
create function private.next_broadcast_at(shop public.businesses) returns timestamptz
language sql stable as $$
  select (today + interval '1 day') at time zone shop.time_zone
  from date_trunc('day', now() at time zone shop.time_zone) today
  where exists (
    select from public.messages m
    where m.business_id = shop.id and m.card_id is null and m.created_at >= today at time zone shop.time_zone
  )
$$;

-- An offer to one card, or with no card a broadcast. The same client_id sends once.
create function public.send_message(client_id text, text text, card_id uuid default null) returns void
language plpgsql security definer set search_path = '' as $$
declare
  owner public.members := private.calling_owner();
  words text := private.typed_text(text, 'A message', 150);
  earlier public.messages;
  message uuid := gen_random_uuid();
begin
  perform private.lock_ledger(owner.business_id);
  select * into earlier from public.messages m
  where m.business_id = owner.business_id and m.client_id = send_message.client_id;

  if found then
    if (earlier.text, earlier.card_id) is distinct from (words, card_id) then
      perform private.refuse('already_sent', 'This message had already gone out, before your last changes.');
    end if;
    return;
  elsif (select private.service_ends_at(s) <= now() from public.subscriptions s where s.business_id = owner.business_id) then
    perform private.refuse('subscription_expired', 'Messages need a subscription.');
  elsif card_id is not null then
    perform private.own_card(owner, card_id);
    if (select count(*) from private.open_offers(card_id)) >= 3 then
      perform private.refuse('too_many_offers', 'A customer can have 3 open offers. Withdraw one first.');
    end if;
    insert into public.stamp_events (business_id, card_id, member_id, kind, delta, client_id, offer_id)
    values (owner.business_id, card_id, owner.id, 'offer', 0, client_id, message);
  elsif (select private.next_broadcast_at(b) is not null from public.businesses b where b.id = owner.business_id) then
    perform private.refuse('broadcast_limit', 'You have already messaged all card holders today.');
  end if;

  -- The time is read under the lock, so that the message which is written last is also the newest.
  insert into public.messages (id, business_id, card_id, kind, text, client_id, created_at)
  values (message, owner.business_id, card_id,
    case when card_id is null then 'broadcast' else 'offer' end::public.message_kind, words, client_id, clock_timestamp());
end $$;
grant execute on function public.send_message to authenticated;

-- Null unless a message with this client_id has gone out. It settles a send whose answer was lost.
create function public.sent_message(client_id text) returns json
language plpgsql stable security definer set search_path = '' as $$
declare
  business uuid := (private.calling_owner()).business_id;
begin
  return (
    select json_build_object('at', m.created_at, 'text', coalesce(m.text, '')) from public.messages m
    where m.business_id = business and m.client_id = sent_message.client_id
  );
end $$;
grant execute on function public.sent_message to authenticated;

create function public.messaging() returns json
language sql stable security definer set search_path = '' as $$
  select json_build_object(
    'next_broadcast_at', private.next_broadcast_at(b),
    'holders', (select count(*) from public.cards c where c.business_id = b.id and not c.deleted),
    'reminder', json_build_object('enabled', b.reminder_enabled, 'days', b.reminder_days, 'text', b.reminder_text),
    'paused', (select private.service_ends_at(s) <= now() from public.subscriptions s where s.business_id = b.id)
  )
  from private.calling_owner() owner left join public.businesses b on b.id = owner.business_id
$$;
grant execute on function public.messaging to authenticated;
