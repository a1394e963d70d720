set statement_timeout = 0;
select private.lock_all_tables();

-- Limits on new cards and uploads, and a place for the wallets' own badges.

create table private.allowances (
  business_id uuid not null references public.businesses on delete cascade,
  name text not null,
  used int not null default 1,
  ends_at timestamptz not null,
  primary key (business_id, name)
);
alter table private.allowances enable row level security;

-- With no policy, only the operator can put a file here.
insert into storage.buckets (id, name, public, file_size_limit, allowed_mime_types)
values ('badges', 'badges', true, 262144, array['image/svg+xml']);
