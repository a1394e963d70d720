set statement_timeout = 0;
select private.lock_all_tables();

-- The triggers on cards and their events.

create trigger fill_event_shop before insert on public.stamp_events
  for each row when (new.business_id is null) execute function private.fill_event_shop();

create trigger lock_all_ledgers before update or delete on public.cards
  for each statement when (current_user = 'service_role') execute function private.lock_all_ledgers();

create trigger count_new_cards after insert on public.cards referencing new table as counted
  for each statement execute function private.count_cards('1');

create trigger count_deleted_cards after delete on public.cards referencing old table as counted
  for each statement execute function private.count_cards('-1');

create trigger recount_card after update of rewards_open, deleted on public.cards
  for each row when (old.rewards_open <> new.rewards_open or old.deleted <> new.deleted)
  execute function private.recount_card();

-- Making a trigger has locked the cards against writes, so none is missed or counted twice.
insert into private.card_counts
select business_id, count(*), sum(rewards_open) from public.cards where not deleted group by business_id;
