-- Passes: describing one, and Apple's web service. Only our own functions call these.

-- A registration outlives its card for a while, since the phone must be told that the pass is void.
create table public.device_registrations (
  id uuid primary key default gen_random_uuid(),
  card_id uuid references public.cards on delete set null,
  serial text,
  device_library_id text not null check (char_length(device_library_id) between 1 and 200),
  push_token text check (char_length(push_token) between 1 and 400),
  unique (serial, device_library_id)
);
create index on public.device_registrations (card_id);
create index on public.device_registrations (device_library_id);

alter table public.device_registrations enable row level security;
grant select, insert, update, delete on public.device_registrations to service_role;

-- A pass outlives its card, since a voided pass must stay fetchable.
create table private.passes (
  serial text primary key,
  business_id uuid not null,
  platform public.card_platform not null,
  secret text not null default encode(extensions.gen_random_bytes(20), 'hex'),
  -- A hash of the random number by which a browser gets the same card again.
  visitor bytea,
  created_at timestamptz not null default now(),
  voided_at timestamptz,
  -- When the counter display gave it out, which is what enrolment's limits count.
  enrolled_at timestamptz,
  -- Whether Google has taken it. Null when its answer was not kept.
  in_google boolean default false
);
create index on private.passes (business_id, serial);
create unique index on private.passes (business_id, visitor, platform) where visitor is not null;
create index on private.passes (business_id, platform, created_at) where visitor is not null;
create index on private.passes (business_id, visitor) where visitor is not null;
create index on private.passes (business_id, enrolled_at) where enrolled_at is not null;
create index passes_in_google on private.passes (business_id) where in_google is not false;
alter table private.passes enable row level security;

create function private.issue_pass() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  insert into private.passes (serial, business_id, platform) values (new.serial, new.business_id, new.platform);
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
-- This one moves on by at least a second with every change.
create function private.pass_modified(p private.passes) returns timestamptz
language sql stable as $$
  select coalesce(p.voided_at, (
    select timestamptz '2020-01-01Z' + interval '1 second'
      * (c.revision + l.shared_version + (select count(*) from public.messages m where m.card_id = c.id))
    from public.cards c join private.ledgers l using (business_id) where c.serial = p.serial
  ))
$$;

-- The one description that both wallets are drawn from. A voided pass has no card.
create function private.pass_json(p private.passes) returns json
language plpgsql stable as $$
begin
  return json_build_object(
    'serial', p.serial, 'platform', p.platform, 'secret', p.secret, 'modified', private.pass_modified(p),
    'card', (
      select json_build_object('stamps', c.stamps, 'rewards_open', c.rewards_open, 'design', private.design_json(b),
        'message', (
          select json_build_object('text', m.text,
            'sent', to_char(m.created_at at time zone b.time_zone, 'FMDD Mon YYYY, HH24:MI'))
          from (
            (select * from public.messages where card_id = c.id order by created_at desc limit 1)
            union all
            (select * from public.messages where business_id = b.id and card_id is null order by created_at desc limit 1)
          ) m order by m.created_at desc limit 1
        ))
      from public.cards c join public.businesses b on b.id = c.business_id
      where c.serial = p.serial and not c.deleted
    )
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

create function public.note_google_pass(pass_serial text) returns void
language sql security definer set search_path = '' as $$
  update private.passes set in_google = true where serial = pass_serial
$$;
grant execute on function public.note_google_pass to service_role;

-- Answers whether the registration is new.
create function public.register_device(pass_serial text, pass_secret text, device text, token text) returns boolean
language plpgsql security definer set search_path = '' as $$
declare
  pass private.passes := private.unlock_pass(pass_serial, pass_secret);
  is_new boolean;
begin
  perform private.lock_ledger(pass.business_id);
  insert into public.device_registrations (card_id, serial, device_library_id, push_token)
  select id, serial, device, token from public.cards where serial = pass.serial
  on conflict (serial, device_library_id) do update set push_token = excluded.push_token
  returning xmax = 0 into is_new;
  -- The pass may have changed between its download and now, with no phone to tell.
  perform private.mark_due(pass.serial, pass.business_id, urgent => false) where is_new;
  return coalesce(is_new, false);
end $$;
grant execute on function public.register_device to service_role;

create function public.unregister_device(pass_serial text, pass_secret text, device text) returns void
language plpgsql security definer set search_path = '' as $$
begin
  perform private.unlock_pass(pass_serial, pass_secret);
  delete from public.device_registrations where serial = pass_serial and device_library_id = device;
end $$;
grant execute on function public.unregister_device to service_role;

-- The tag lists a fingerprint of each pass as the phone last heard of it. A time would miss a change
-- that commits late.
create function public.changed_passes(device text, tag text default '') returns json
language sql stable security definer set search_path = '' as $$
  select json_build_object(
    'serialNumbers', json_agg(serial) filter (where strpos(tag, fingerprint) = 0),
    'lastUpdated', string_agg(fingerprint, '-' order by serial)
  )
  from (
    select p.serial, left(md5(p.serial || extract(epoch from private.pass_modified(p))), 10) fingerprint
    from public.device_registrations r join private.passes p using (serial)
    where r.device_library_id = device
  ) held
$$;
grant execute on function public.changed_passes to service_role;
