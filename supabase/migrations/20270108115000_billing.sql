set statement_timeout = 0;
select private.lock_all_tables();

-- Where a plan is managed, and what the store bills next.

alter table private.purchases add column renews_as public.subscription_plan;

alter table public.subscriptions
  add column store text,
  add column renews_as public.subscription_plan;
