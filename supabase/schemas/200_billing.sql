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
  primary key (business_id, store, key)
);
create index on private.purchases (check_at);
create index on private.purchases (key);
alter table private.purchases enable row level security;

-- `replaces` is the key of the purchase that a plan change has ended.
create function public.record_purchase(business uuid, purchase jsonb, replaces text default null) returns json
language plpgsql security definer set search_path = '' as $$
declare
  told private.purchases := jsonb_populate_record(null::private.purchases, purchase);
  best private.purchases;
  subscription public.subscriptions;
begin
  perform private.lock_ledger(business);
  told.business_id := business;
  if told.status = 'expired' then
    told.period_ends_at := least(greatest(told.period_ends_at, told.grace_ends_at), now());
  end if;
  -- At the period's end, and daily for refunds. The stores go on retrying a failed payment for 60 days.
  told.check_at := case
    when told.status = 'active' then least(greatest(told.period_ends_at, now() + interval '10 minutes'), now() + interval '1 day')
    when told.status = 'grace' then now() + interval '1 hour'
    when told.period_ends_at > now() - interval '60 days' then now() + interval '6 hours'
  end;

  delete from private.purchases where business_id = business and store = told.store and key in (told.key, replaces);
  insert into private.purchases select told.*;

  select * into best from private.purchases where business_id = business order by status, period_ends_at desc limit 1;
  update public.subscriptions s set
    status = case when best.status = 'expired' and s.trial_ends_at > now() then 'trial' else best.status end,
    plan = best.plan, period_ends_at = best.period_ends_at, grace_ends_at = best.grace_ends_at
  where business_id = business
  returning * into subscription;
  return private.subscription_json(subscription);
end $$;
grant execute on function public.record_purchase to service_role;

-- Each is put off as it is taken, so one whose store does not answer comes up again on a later run.
create function public.claim_due_purchases() returns json
language sql security definer set search_path = '' as $$
  with claimed as (
    update private.purchases set check_at = now() + interval '10 minutes'
    where (business_id, store, key) in (
      select business_id, store, key from private.purchases where check_at <= now()
      order by check_at limit 20 for update skip locked)
    returning business_id, store, key
  )
  select coalesce(json_agg(claimed), '[]') from claimed
$$;
grant execute on function public.claim_due_purchases to service_role;
