set statement_timeout = 0;
select private.lock_all_tables();

-- One purchase serves one shop.

-- A purchase that was bought again for a second shop was held by both. It stays with the one that paid last.
do $$
declare
  stale record;
begin
  for stale in
    select * from (
      select business_id, store, key,
        row_number() over (partition by store, key order by status, period_ends_at desc, check_at desc) as place
      from private.purchases
    ) held where place > 1
  loop
    perform public.end_purchase(stale.business_id, stale.store, stale.key);
    delete from private.purchases where (business_id, store, key) = (stale.business_id, stale.store, stale.key);
  end loop;
end $$;

alter table private.purchases drop constraint purchases_pkey, add primary key (store, key);
drop index private.purchases_key_idx;
create index on private.purchases (business_id);

-- A running plan is taken to renew as it is, until the next scheduled check has asked its store.
update private.purchases set renews_as = plan, check_at = now() where status <> 'expired';

-- Status and dates stay, since an operator may have set them by hand.
update public.subscriptions s set (store, renews_as) = (
  select store, renews_as from private.purchases where business_id = s.business_id
  order by status, period_ends_at desc limit 1);
