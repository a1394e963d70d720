-- The phones that hold an Apple pass, for Apple's web service.

-- A registration outlives its card for a while, since the phone must be told that the pass is void.
create table public.device_registrations (
  id uuid primary key default gen_random_uuid(),
  card_id uuid references public.cards on delete set null,
  serial text,
  device_library_id text not null check (char_length(device_library_id) between 1 and 200),
  push_token text check (char_length(push_token) between 1 and 400),
  registered_at timestamptz not null default clock_timestamp(),
  unique (serial, device_library_id)
);
create index on public.device_registrations (card_id);
create index on public.device_registrations (device_library_id);

alter table public.device_registrations enable row level security;
grant select, insert, update, delete on public.device_registrations to service_role;

-- Answers whether the registration is new.
create function public.register_device(pass_serial text, pass_secret text, device text, token text) returns boolean
language plpgsql security definer set search_path = '' as $$
declare
  most_phones constant int := 10;
  pass private.passes := private.unlock_pass(pass_serial, pass_secret);
  is_new boolean;
begin
  perform private.lock_ledger(pass.business_id);
  insert into public.device_registrations (card_id, serial, device_library_id, push_token)
  select id, serial, device, token from public.cards where serial = pass.serial
  on conflict (serial, device_library_id) do update
    set push_token = excluded.push_token, registered_at = excluded.registered_at
  returning xmax = 0 into is_new;
  if not found then
    return false;
  end if;

  -- The oldest makes way, so that a customer's new phone always gets updates.
  delete from public.device_registrations where id in (
    select id from public.device_registrations where serial = pass.serial order by registered_at desc offset most_phones);
  -- The pass may have changed while this phone could not be told.
  perform private.mark_due(pass.serial, pass.business_id, 'apple', urgent => false);
  perform private.deliver_missed(c) from public.cards c where c.serial = pass.serial;
  return is_new;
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
