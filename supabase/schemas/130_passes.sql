-- Describing a pass. Only our own functions call these.

-- A pass outlives its card, since a voided pass must stay fetchable.
create table private.passes (
  serial text primary key,
  business_id uuid not null,
  secret text not null default encode(extensions.gen_random_bytes(20), 'hex'),
  -- A hash of the random number by which a browser gets the same card again.
  visitor bytea,
  created_at timestamptz not null default now(),
  voided_at timestamptz,
  -- Whether Google has taken it. Null when its answer was not kept.
  in_google boolean default false,
  -- Counts its changes that are not changes of the card, such as a reminder.
  version int not null default 0
);
create index on private.passes (business_id, serial);
create index on private.passes (business_id, visitor) where visitor is not null;
create index passes_in_google on private.passes (business_id) where in_google is not false;
alter table private.passes enable row level security;

create function private.issue_pass() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  insert into private.passes (serial, business_id) values (new.serial, new.business_id);
  return null;
end $$;

create trigger issue_pass after insert on public.cards for each row execute function private.issue_pass();

-- Null when there is no wallet to tell.
create function private.wallet_holding(pass_serial text) returns public.card_platform
language plpgsql stable as $$
begin
  return case
    when exists (select from public.device_registrations where serial = pass_serial) then 'apple'
    when exists (select from private.passes where serial = pass_serial and in_google is not false) then 'google'
  end;
end $$;

-- Last-Modified counts whole seconds, so a real time would hide the second of two quick changes.
-- This one adds up counters that only grow, so it moves on by at least a second with every change.
create function private.pass_modified(p private.passes) returns timestamptz
language sql stable as $$
  select coalesce(
    p.voided_at,
    (select closed_at from private.closed_shops s where s.business_id = p.business_id),
    (select timestamptz '2020-01-01Z' + interval '1 second' * (c.revision + l.shared_version + p.version)
     from public.cards c join private.ledgers l using (business_id) where c.serial = p.serial),
    -- The card's row was deleted by hand.
    p.created_at
  )
$$;

-- The one description that both wallets are drawn from. A voided pass has no card.
create function private.pass_json(p private.passes) returns json
language plpgsql stable as $$
declare
  shop public.businesses := private.open_shop(p.business_id);
  card public.cards;
begin
  select * into card from public.cards c where c.serial = p.serial and not c.deleted and shop.id is not null;
  return json_build_object(
    'serial', p.serial, 'secret', p.secret, 'shop_id', p.business_id, 'platform', card.platform,
    'in_google', p.in_google, 'modified', private.pass_modified(p),
    'card', case when found then json_build_object('stamps', card.stamps, 'rewards_open', card.rewards_open,
      'design', private.design_json(shop), 'messages', private.pass_messages(card, shop)) end
  );
end $$;

-- A serial is shown to anyone at the counter, so only the secret opens a pass.
create function private.unlock_pass(pass_serial text, pass_secret text) returns private.passes
language plpgsql stable as $$
declare
  pass private.passes;
begin
  select * into pass from private.passes where serial = pass_serial and md5(secret) = md5(pass_secret);
  if not found then
    perform private.refuse('unauthorized', 'This pass link is not valid.');
  end if;
  return pass;
end $$;

create function public.open_pass(pass_serial text, pass_secret text) returns json
language sql stable security definer set search_path = '' as $$
  select private.pass_json(private.unlock_pass(pass_serial, pass_secret))
$$;
grant execute on function public.open_pass to service_role;

-- Google has taken a pass. `as_of` is the `modified` of what it holds, if that is known.
create function public.note_google_pass(pass_serial text, as_of timestamptz default null) returns void
language plpgsql security definer set search_path = '' as $$
declare
  business uuid := (select business_id from private.passes where serial = pass_serial);
  pass private.passes;
begin
  perform private.lock_ledger(business);
  -- Nothing kept the class up to date while no pass used it.
  perform private.mark_due(business::text, business, 'google', urgent => false)
  where not private.uses_google(business);

  update private.passes set in_google = true where serial = pass_serial returning * into pass;
  perform private.mark_pass_due(pass_serial, business, urgent => true, messages_changed => true)
  from public.cards c
  where c.serial = pass_serial
    and (as_of is distinct from private.pass_modified(pass) or exists (select from private.own_messages(c)));
  perform private.deliver_missed(c) from public.cards c where c.serial = pass_serial;
end $$;
grant execute on function public.note_google_pass to service_role;
