alter table public.members
  add column last_contact_at timestamptz,
  add column app_version text check (char_length(app_version) <= 40);

alter table public.businesses alter column owner_id drop not null;
