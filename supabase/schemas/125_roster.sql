-- Which cards a till holds, and what it is told of each.

-- A restored backup hands out its later revisions a second time, but lacks the tags that went with them.
-- Each shop has a ring of the latest; a till that is further behind loads its roster again.
create table private.cursor_tags (
  business_id uuid not null references private.ledgers on delete cascade,
  slot int not null,
  -- The shop's revision, a dot, and a random part.
  tag text not null,
  primary key (business_id, slot)
);
alter table private.cursor_tags enable row level security;

create function private.tag_slot(revision bigint) returns int
language sql immutable as $$ select (revision % 10000)::int $$;

-- The revision at which this database issued the tag, or null if it never did.
create function private.tagged_revision(business uuid, cursor_tag text) returns bigint
language plpgsql stable strict as $$
declare
  revision bigint := left(substring(cursor_tag from '^[0-9]+'), 18);
begin
  perform from private.cursor_tags where business_id = business and slot = private.tag_slot(revision) and tag = cursor_tag;
  return case when found then revision end;
end $$;

create function private.issue_cursor_tag(business uuid, revision bigint, out issued text)
language plpgsql as $$
declare
  prefix text := revision || '.';
begin
  insert into private.cursor_tags as t
  values (business, private.tag_slot(revision), prefix || left(gen_random_uuid()::text, 8))
  on conflict (business_id, slot) do update set tag = case when starts_with(t.tag, prefix) then t.tag else excluded.tag end
  returning tag into issued;
end $$;

create function private.was_used(card public.cards) returns boolean
language sql immutable as $$ select card.last_visit_at is not null or card.stamps > 0 or card.rewards_open > 0 $$;

-- A roster is 10,000 cards: the used ones before the others, and the latest changes first.
-- Up to these revisions, cards of each kind are left out of it.
create function private.roster_floors(business uuid, out used bigint, out unused bigint)
language plpgsql stable as $$
declare
  roster_size constant int := 10000;
  held int;
begin
  select count(*), case when count(*) = roster_size then min(revision) - 1 else 0 end into held, used
  from (
    select revision from public.cards c where business_id = business and private.was_used(c)
    order by revision desc limit roster_size
  ) latest;
  unused := coalesce((
    select revision from public.cards c where business_id = business and revision > used and not private.was_used(c)
    order by revision desc offset roster_size - held limit 1), used);
end $$;

-- For a till that is far behind, or with no `since` has nothing: the next cards, and the cursor after them.
create function private.roster_page(business uuid, since bigint, latest bigint, out serials text[], out until bigint)
language plpgsql stable as $$
declare
  floors record := private.roster_floors(business);
begin
  select array_agg(serial), case when count(*) = 1000 then max(revision) else latest end into serials, until
  from (
    select serial, revision from public.cards c
    where business_id = business and revision > coalesce(since, floors.used) and revision <= latest
      -- A card whose only stamp was taken back may be on the till, with that stamp.
      and (revision > floors.unused or private.was_used(c)
        or (select true from public.stamp_events e where e.card_id = c.id limit 1))
    order by revision limit 1000
  ) page;
end $$;

-- What an undo would restore, so that the till can predict it offline.
create function private.undo_json(card public.cards, member uuid) returns json
language plpgsql stable as $$
begin
  return (
    select json_build_object('client_id', e.client_id, 'stamps', e.stamps_before,
      'rewards_open', e.rewards_before, 'last_visit_at', e.last_visit_before, 'last_stamp_at', e.last_stamp_before,
      'offer', (select json_build_object('id', m.id, 'text', m.text) from public.messages m where m.id = e.offer_id))
    from public.stamp_events e
    where e.card_id = card.id and e.client_id = card.undoable_client_id and e.member_id = member
  );
end $$;

create function private.till_card_json(c public.cards, member uuid) returns json
language plpgsql stable as $$
declare
  undo json;
  undone_at timestamptz;
begin
  if c.undoable_client_id is null then
    select max(e.at) into undone_at from public.stamp_events e
    where e.card_id = c.id and e.at > now() - interval '10 minutes' and e.undoes is not null;
  elsif c.last_visit_at > now() - interval '5 minutes' then
    undo := private.undo_json(c, member);
  end if;
  return json_build_object(
    'id', c.id, 'serial', c.serial, 'display_name', c.display_name, 'stamps', c.stamps,
    'rewards_open', c.rewards_open, 'last_visit_at', c.last_visit_at, 'last_stamp_at', c.last_stamp_at,
    'deleted', c.deleted, 'replaced_by', c.replaced_by, 'revision', c.revision,
    'offers', private.open_offers(c.id), 'undo', undo, 'undone_at', undone_at
  );
end $$;
