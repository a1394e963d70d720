-- Marking passes as due, in the same transaction as the change that makes them so.

create table private.pass_jobs (
  -- A pass's serial, or a business's id for what its Google passes share.
  target text primary key,
  business_id uuid not null,
  urgent boolean not null,
  -- Messages that count as sent once no job lists them.
  message_ids uuid[] not null,
  -- Moves on with each change, so that a worker can tell that its push is already out of date.
  version bigint not null default 0,
  due_at timestamptz not null,
  leased_until timestamptz not null default '-infinity',
  refusals int not null default 0
) with (autovacuum_vacuum_scale_factor = 0, autovacuum_vacuum_threshold = 1000);
create index pass_jobs_in_order on private.pass_jobs (urgent, due_at);
create index on private.pass_jobs using gin (message_ids) with (fastupdate = off) where message_ids <> '{}';
alter table private.pass_jobs enable row level security;

-- A change to all of a shop's passes. The worker turns it into jobs, a slice at a time.
create table private.sweeps (
  -- A broadcast's id, or the business's own for its design.
  id uuid primary key,
  business_id uuid not null,
  google_too boolean not null default false,
  after_serial text not null default '',
  due_at timestamptz not null default now()
);
alter table private.sweeps enable row level security;

-- Shops whose pictures are still to be removed from storage, which SQL cannot do.
create table private.closed_shops (business_id uuid primary key);
alter table private.closed_shops enable row level security;

create function private.mark_due(
  job_target text, business uuid, urgent boolean, message uuid default null, due timestamptz default now()
) returns void language plpgsql as $$
begin
  insert into private.pass_jobs as j (target, business_id, urgent, message_ids, due_at)
  values (job_target, business, mark_due.urgent, array_remove(array[message], null), due)
  on conflict (target) do update set
    urgent = j.urgent or excluded.urgent,
    message_ids = j.message_ids || excluded.message_ids,
    version = j.version + 1,
    due_at = excluded.due_at,
    refusals = 0;
end $$;

-- Answers whether there was a wallet to tell.
create function private.mark_pass_due(pass_serial text, urgent boolean, message uuid default null) returns boolean
language plpgsql as $$
begin
  perform private.mark_due(p.serial, p.business_id, urgent, message)
  from private.passes p where p.serial = pass_serial and private.wallet_holding(p.serial) is not null;
  return found;
end $$;

create function private.mark_shop_due(business uuid, message uuid, due timestamptz, strip_changed boolean)
returns void language plpgsql as $$
begin
  update private.ledgers set shared_version = shared_version + 1 where business_id = business;
  insert into private.sweeps as s (id, business_id, google_too, due_at)
  values (coalesce(message, business), business, strip_changed, due)
  on conflict (id) do update set google_too = s.google_too or strip_changed, after_serial = '', due_at = due;
  perform private.mark_due(business::text, business, false, message, due)
  where exists (select from private.passes where business_id = business and in_google is not false);
end $$;

create function private.card_changed() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform private.mark_pass_due(new.serial, urgent => true);
  return null;
end $$;

create trigger card_changed after update of stamps, rewards_open, deleted on public.cards
  for each row execute function private.card_changed();

-- Each edit puts the update off again, so a run of edits makes one.
create function private.design_changed() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  if private.design_json(new)::text <> private.design_json(old)::text then
    perform private.mark_shop_due(new.id, null, now() + interval '30 seconds',
      (new.color_bg, new.color_fg, new.stamp_icon, new.stamp_image_url, new.stamp_goal)
      is distinct from (old.color_bg, old.color_fg, old.stamp_icon, old.stamp_image_url, old.stamp_goal));
  end if;
  return null;
end $$;

create trigger design_changed after update on public.businesses
  for each row execute function private.design_changed();

create function private.message_written() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  if new.card_id is null then
    perform private.mark_shop_due(new.business_id, new.id, now(), false);
  elsif not private.mark_pass_due((select serial from public.cards where id = new.card_id), new.kind = 'offer', new.id) then
    -- It is on the pass, and no phone has asked to be told.
    update public.messages set status = 'sent', sent_at = now() where id = new.id;
  end if;
  return null;
end $$;

create trigger message_written after insert on public.messages
  for each row when (new.status = 'queued') execute function private.message_written();

create function private.shop_closed() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  update private.passes set voided_at = now(), visitor = null where business_id = old.id;
  delete from private.sweeps where business_id = old.id;
  perform private.mark_shop_due(old.id, null, now(), true);
  insert into private.closed_shops values (old.id);
  return null;
end $$;

create trigger shop_closed after delete on public.businesses for each row execute function private.shop_closed();
