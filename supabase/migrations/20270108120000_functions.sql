-- Written by `npm run migration` from supabase/schemas, which is where to read and edit these.

set check_function_bodies = off;

create or replace function private.fill_event_shop() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  select business_id into new.business_id from public.cards where id = new.card_id;
  return new;
end $$;
