-- Google takes 20 calls a second from all of our functions together, so they share one budget.

create type public.google_purpose as enum ('bulk', 'stamp', 'enrolment');

-- The latest calls. Nothing here is worth keeping through a crash.
create unlogged table private.google_calls (counts_until timestamptz not null);
alter table private.google_calls enable row level security;

-- Answers 0 when the caller may make one call now, and otherwise the milliseconds after which to ask again.
-- Ten calls in 0.6 s are at most 20 in any second, even when some arrive 0.2 s late. Bulk stops at six of
-- the ten and stamps at eight, which keeps room for whoever is standing at a counter.
create function public.take_google_call(purpose public.google_purpose) returns int
language plpgsql security definer set search_path = '' as $$
declare
  share int := case purpose when 'bulk' then 6 when 'stamp' then 8 else 10 end;
  free_at timestamptz;
begin
  perform pg_advisory_xact_lock('private.google_calls'::regclass::oid::bigint);
  delete from private.google_calls where counts_until <= clock_timestamp();
  select counts_until into free_at from private.google_calls order by counts_until desc offset share - 1 limit 1;
  if found then
    return greatest(ceil(1000 * extract(epoch from free_at - clock_timestamp())), 1);
  end if;
  insert into private.google_calls values (clock_timestamp() + interval '0.6 seconds');
  return 0;
end $$;
grant execute on function public.take_google_call to service_role;

-- Google has said to slow down, so the whole budget is spent for a while.
create function public.pause_google_calls(seconds int) returns void
language sql security definer set search_path = '' as $$
  insert into private.google_calls select now() + seconds * interval '1 second' from generate_series(1, 10)
$$;
grant execute on function public.pause_google_calls to service_role;
