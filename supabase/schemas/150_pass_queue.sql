-- Marking passes as due, in the same transaction as the change that makes them so.

create table private.pass_jobs (
  -- A pass's serial, or a business's id for the class that its Google passes share.
  target text primary key,
  business_id uuid not null,
  urgent boolean not null,
  -- The messages that it is still to announce.
  message_ids uuid[] not null,
  -- Moves on with each change, so that a worker can tell that its push is already out of date.
  version bigint not null default 0,
  -- Infinity once it is given up. The next change starts it again.
  due_at timestamptz not null,
  leased_until timestamptz not null default '-infinity',
  refusals int not null default 0,
  wallet public.card_platform not null,
  -- Whether a message has come onto the pass or gone from it.
  messages_changed boolean not null default false,
  -- Whether a worker has had it before, and so may have done part of it.
  tried boolean not null default false,
  -- The registrations that have been told of this version.
  told uuid[] not null default '{}',
  -- The wallet's last refusal.
  answer text,
  -- Since when the pass is out of date.
  since timestamptz not null default now()
) with (autovacuum_vacuum_scale_factor = 0, autovacuum_vacuum_threshold = 1000);
create index pass_jobs_by_shop on private.pass_jobs (wallet, urgent, business_id, due_at);
create index pass_jobs_leased on private.pass_jobs (wallet, urgent, leased_until) where leased_until > '-infinity';
create index on private.pass_jobs using gin (message_ids) with (fastupdate = off) where message_ids <> '{}';
alter table private.pass_jobs enable row level security;

-- A change to all of a shop's passes in one wallet. The worker turns it into jobs, a slice at a time.
create table private.sweeps (
  -- A broadcast's id, or the business's own for its design.
  id uuid not null,
  business_id uuid not null,
  after_serial text not null default '',
  due_at timestamptz not null default now(),
  wallet public.card_platform not null,
  primary key (id, wallet)
);
create index on private.sweeps (wallet, due_at);
alter table private.sweeps enable row level security;

-- Answers whether there was a wallet to tell.
create function private.mark_due(
  job_target text, business uuid, job_wallet public.card_platform, urgent boolean,
  messages_changed boolean default false, message uuid default null, due timestamptz default now()
) returns boolean language plpgsql as $$
begin
  insert into private.pass_jobs as j (target, business_id, wallet, urgent, messages_changed, message_ids, due_at)
  select job_target, business, job_wallet, mark_due.urgent, mark_due.messages_changed,
    array_remove(array[message], null), due
  where job_wallet is not null
  on conflict (target) do update set
    urgent = j.urgent or excluded.urgent,
    messages_changed = j.messages_changed or excluded.messages_changed,
    message_ids = j.message_ids || excluded.message_ids,
    version = j.version + 1,
    due_at = excluded.due_at,
    refusals = 0,
    told = '{}';
  return found;
end $$;

create function private.mark_pass_due(
  pass_serial text, business uuid, urgent boolean, messages_changed boolean default false, message uuid default null
) returns boolean language sql as $$
  select private.mark_due(pass_serial, business, private.wallet_holding(pass_serial), urgent, messages_changed, message)
$$;

create function private.uses_google(business uuid) returns boolean
language sql stable as $$
  select exists (select from private.passes where business_id = business and in_google is not false)
$$;

create function private.mark_class_due(business uuid, message uuid default null, due timestamptz default now())
returns void language plpgsql as $$
begin
  perform private.mark_due(business::text, business, 'google', urgent => message is not null, message => message, due => due)
  where private.uses_google(business);
end $$;

create function private.mark_shop_due(business uuid, message uuid, due timestamptz, google_cards_too boolean)
returns void language plpgsql as $$
begin
  update private.ledgers set shared_version = shared_version + 1 where business_id = business;
  insert into private.sweeps (id, business_id, wallet, due_at)
  select coalesce(message, business), business, wallet, due
  from unnest(enum_range(null::public.card_platform)) wallet where wallet = 'apple' or google_cards_too
  on conflict (id, wallet) do update set after_serial = '', due_at = due;
  perform private.mark_class_due(business, message, due);
end $$;

create function private.card_changed() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  was_reminded boolean := private.reminder_stands(old, old.reminder_sent_at);
  is_reminded boolean := private.reminder_stands(new, new.reminder_sent_at);
begin
  -- Undoing a visit puts its reminder back on the pass.
  if is_reminded and not was_reminded then
    update public.messages set quiet = true where card_id = new.id and kind = 'reminder';
  end if;
  perform private.mark_pass_due(new.serial, new.business_id, urgent => true,
    messages_changed => is_reminded <> was_reminded or new.deleted <> old.deleted);
  return null;
end $$;

create trigger card_changed after update of stamps, rewards_open, last_visit_at, deleted on public.cards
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
