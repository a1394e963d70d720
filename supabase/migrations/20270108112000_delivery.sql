-- Passes: `visitor` stood for three facts, which get a column each.

alter table private.passes add column enrolled_at timestamptz, add column in_google boolean default false;

update private.passes p set
  enrolled_at = case when visitor is not null then created_at end,
  in_google = case
    when platform = 'google' and (
      visitor is not null or voided_at is not null or exists (select from private.pass_jobs where target = p.serial)
    ) then null else false end;

create index on private.passes (business_id, visitor) where visitor is not null;
create index on private.passes (business_id, enrolled_at) where enrolled_at is not null;
create index passes_in_google on private.passes (business_id) where in_google is not false;
