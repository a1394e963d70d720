-- A restored backup hands out its later revisions a second time, but lacks the tags that went with them.
-- The latest ten tags are in the ledger's row, which a stamp writes anyway. Every tenth change files them here.

-- Each shop has a ring of 10,000 tags. A till that is further behind loads its roster again.
create table private.cursor_tags (
  business_id uuid not null references private.ledgers on delete cascade,
  slot int not null,
  tags text[] not null,
  primary key (business_id, slot)
);
alter table private.cursor_tags enable row level security;

create function private.new_tag(revision bigint) returns text
language sql as $$ select revision::text || '.' || left(gen_random_uuid()::text, 8) $$;

create function private.tag_slot(tag text) returns int
language sql immutable as $$ select (left(substring(tag from '^[0-9]+'), 18)::bigint / 10 % 1000)::int $$;

create function private.file_tags(business uuid) returns void
language plpgsql as $$
begin
  insert into private.cursor_tags
  select business, private.tag_slot(tags[1]), tags from private.ledgers where business_id = business
  on conflict (business_id, slot) do update set tags = excluded.tags;
end $$;

create function private.is_filed(business uuid, tag text) returns boolean
language plpgsql stable as $$
begin
  return exists (
    select from private.cursor_tags where business_id = business and slot = private.tag_slot(tag) and tag = any (tags));
end $$;
