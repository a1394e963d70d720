-- Counting what a shop may do only so often.

create table private.allowances (
  business_id uuid not null references public.businesses on delete cascade,
  name text not null,
  used int not null default 1,
  ends_at timestamptz not null,
  primary key (business_id, name)
);
alter table private.allowances enable row level security;

-- Counts one use, and answers whether it is within `most` for a period that began with the first use.
-- The caller refuses otherwise, which also takes the count back.
create function private.spend_allowance(business uuid, allowance text, most int, period interval) returns boolean
language sql set search_path = '' as $$
  select private.lock_ledger(business);
  delete from private.allowances where business_id = business and ends_at <= now();

  insert into private.allowances as a (business_id, name, ends_at) values (business, allowance, now() + period)
  on conflict (business_id, name) do update set used = a.used + 1
  returning used <= most;
$$;
