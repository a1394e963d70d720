-- Which cards a till holds, and what it is told of each.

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

create function private.offer_json(offer uuid) returns json
language sql stable strict as $$ select json_build_object('id', id, 'text', text) from public.messages where id = offer $$;

-- What an undo would restore, so that the till can predict it offline.
create function private.undo_json(card public.cards, member uuid) returns setof json
language sql stable as $$
  select json_build_object('client_id', e.client_id, 'stamps', e.stamps_before,
    'rewards_open', e.rewards_before, 'last_visit_at', e.last_visit_before, 'last_stamp_at', e.last_stamp_before,
    'offer', private.offer_json(e.offer_id))
  from public.stamp_events e
  where e.card_id = card.id and e.client_id = card.undoable_client_id and e.member_id = member
    and card.last_visit_at > now() - interval '5 minutes'
$$;

-- A set of one row, since the planner then makes it part of the calling query. That halves a roster's time.
create function private.till_card_json(c public.cards, member uuid) returns setof json
language sql stable as $$
  select json_build_object(
    'id', c.id, 'serial', c.serial, 'display_name', c.display_name, 'stamps', c.stamps,
    'rewards_open', c.rewards_open, 'last_visit_at', c.last_visit_at, 'last_stamp_at', c.last_stamp_at,
    'deleted', c.deleted, 'replaced_by', c.replaced_by, 'revision', c.revision,
    'offers', array(select * from private.open_offers(c.id)),
    'undo', (select * from private.undo_json(c, member)),
    'undone_at', (
      select e.at from public.stamp_events e
      where c.undoable_client_id is null and e.card_id = c.id and e.at > now() - interval '10 minutes' and e.undoes is not null
      order by e.at desc limit 1)
  )
$$;
