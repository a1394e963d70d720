-- What the app stores have said of each purchase. Only the server writes this, after asking the store.

create table private.purchases (
  business_id uuid not null references public.businesses on delete cascade,
  store public.card_platform not null,
  key text not null,
  status public.subscription_status not null,
  plan public.subscription_plan not null,
  period_ends_at timestamptz not null,
  grace_ends_at timestamptz,
  check_at timestamptz,
  renews_as public.subscription_plan,
  primary key (store, key)
);
create index on private.purchases (check_at);
create index on private.purchases (business_id);
alter table private.purchases enable row level security;

-- A shop's subscription is its best purchase, unless the trial outlasts that.
create function private.settle_subscription(business uuid) returns json
language sql as $$
  update public.subscriptions s set
    status = case when best.status = 'expired' and s.trial_ends_at > best.period_ends_at then 'trial' else best.status end,
    plan = best.plan, period_ends_at = best.period_ends_at, grace_ends_at = best.grace_ends_at,
    store = best.store, renews_as = best.renews_as
  from (select * from private.purchases where business_id = business order by status, period_ends_at desc limit 1) best
  where s.business_id = business
  returning private.subscription_json(s)
$$;

-- The purchase serves this shop no longer, and is not asked about again. The shop still holds it.
create function public.end_purchase(business uuid, store public.card_platform, key text) returns void
language plpgsql security definer set search_path = '' as $$
begin
  perform private.lock_ledger(business);
  update private.purchases p set
    status = 'expired', period_ends_at = least(greatest(period_ends_at, grace_ends_at), now()),
    grace_ends_at = null, renews_as = null, check_at = null
  where (p.business_id, p.store, p.key) = (business, end_purchase.store, end_purchase.key);
  perform private.settle_subscription(business);
end $$;
grant execute on function public.end_purchase to service_role;

-- A purchase belongs to the living shop that it names, or else to the one that holds it or the purchase that it
-- `replaces`, or else to whoever asks first. Null when that is another shop.
create function public.record_purchase(
  business uuid, purchase jsonb, replaces text default null, named uuid default null
) returns json
language plpgsql security definer set search_path = '' as $$
declare
  told private.purchases := jsonb_populate_record(null::private.purchases, purchase);
  keys text[] := array_remove(array[told.key, replaces], null);
  holders uuid[];
begin
  perform pg_advisory_xact_lock(hashtextextended(key, 0)) from unnest(keys) key order by key;
  holders := array(
    select business_id from private.purchases where store = told.store and key = any (keys) order by key <> told.key);
  if coalesce((private.open_shop(named)).id, holders[1], business) <> business then
    return null;
  end if;
  perform private.lock_ledger(shop) from unnest(holders || business) shop order by shop;
  -- A shop that closed while the store was being asked would keep the purchase from its successor.
  if (private.open_shop(business)).id is null then
    perform private.refuse('revoked', 'This shop was deleted.');
  end if;

  told.business_id := business;
  if told.status = 'expired' then
    told.period_ends_at := least(greatest(told.period_ends_at, told.grace_ends_at), now());
  end if;
  told.grace_ends_at := case when told.status = 'grace' then told.grace_ends_at end;
  -- At the period's end, and daily for refunds. The stores go on retrying a failed payment for 60 days.
  told.check_at := case
    when purchase @> '{"unacknowledged": true}' then now() + interval '10 minutes'
    when told.status = 'active' then least(greatest(told.period_ends_at, now() + interval '10 minutes'), now() + interval '1 day')
    when told.status = 'grace' then now() + interval '1 hour'
    when told.renews_as is not null or told.period_ends_at > now() - interval '60 days' then now() + interval '6 hours'
  end;

  perform public.end_purchase(business_id, store, key) from private.purchases
  where store = told.store and key = any (keys) and (business_id, key) <> (business, told.key);
  delete from private.purchases where store = told.store and key = told.key;
  insert into private.purchases select told.*;
  return private.settle_subscription(business);
end $$;
grant execute on function public.record_purchase to service_role;

-- Each is put off as it is taken, so one that gets no answer comes up again: ever more rarely once its period
-- has ended, and not after 60 days.
create function public.claim_due_purchases() returns json
language sql security definer set search_path = '' as $$
  with claimed as (
    update private.purchases set check_at = case when period_ends_at > now() - interval '60 days'
      then now() + greatest(interval '10 minutes', (now() - period_ends_at) / 100) end
    where (store, key) in (
      select store, key from private.purchases where check_at <= now()
      order by check_at limit 20 for update skip locked)
    returning business_id as business, store, key
  )
  select coalesce(json_agg(claimed), '[]') from claimed
$$;
grant execute on function public.claim_due_purchases to service_role;

create function public.followed_purchases(business uuid) returns json
language sql stable security definer set search_path = '' as $$
  select coalesce(json_agg(p), '[]')
  from (select business, store, key from private.purchases where business_id = business and check_at is not null) p
$$;
grant execute on function public.followed_purchases to service_role;
