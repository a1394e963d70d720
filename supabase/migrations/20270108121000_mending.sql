-- The triggers on cards and their events.

create trigger fill_event_shop before insert on public.stamp_events
  for each row when (new.business_id is null) execute function private.fill_event_shop();
