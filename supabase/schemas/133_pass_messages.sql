-- Which messages a pass shows.

-- A reminder comes at least 7 days after the visit that it was for. A later visit, even one that an offline till
-- reports after the reminder, ends it.
create function private.reminder_stands(c public.cards, sent_at timestamptz) returns boolean
language sql stable as $$ select (sent_at > c.last_visit_at + interval '7 days') is true $$;

-- A card's open offers, and its reminder until the next visit.
create function private.own_messages(c public.cards) returns setof public.messages
language sql stable as $$
  select * from public.messages where card_id = c.id and kind = 'offer' and closed_as is null
  union all
  (select * from public.messages
   where card_id = c.id and kind = 'reminder' and private.reminder_stands(c, created_at) and text is not null
   order by created_at desc limit 1)
$$;

create function private.broadcast_life() returns interval
language sql immutable as $$ select interval '168 hours' $$;

create function private.recent_broadcasts(business uuid) returns setof public.messages
language sql stable as $$
  select * from public.messages
  where business_id = business and card_id is null and created_at > now() - private.broadcast_life()
$$;

create function private.shown_json(m public.messages, shop public.businesses, latest boolean) returns json
language sql stable as $$
  select json_build_object('id', m.id, 'kind', m.kind, 'text', m.text, 'latest', latest,
    'sent', to_char(m.created_at at time zone shop.time_zone, 'FMDD Mon YYYY, HH24:MI'),
    'until', case when m.card_id is null then m.created_at + private.broadcast_life() end)
$$;

-- Newest first. `latest` marks the last one that the card was sent, so a message is not taken for news
-- when a later one comes off. On Google, broadcasts are on the class instead.
create function private.pass_messages(card public.cards, shop public.businesses) returns json
language plpgsql stable as $$
begin
  return to_json(array(
    select private.shown_json(m, shop, not (m).quiet and (m).created_at = greatest(
      (select max(created_at) from public.messages where card_id = card.id),
      (select max(created_at) from public.messages where business_id = shop.id and card_id is null)))
    from (
      select o m from private.own_messages(card) o
      union all
      select b from private.recent_broadcasts(shop.id) b where card.platform = 'apple' and b.created_at >= card.created_at
    ) shown
    order by (m).created_at desc
  ));
end $$;
