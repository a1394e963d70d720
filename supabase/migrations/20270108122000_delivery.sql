set statement_timeout = 0;
select private.lock_all_tables();

-- A visit takes a reminder off the pass.
drop trigger card_changed on public.cards;
create trigger card_changed after update of stamps, rewards_open, last_visit_at, deleted on public.cards
  for each row execute function private.card_changed();

do $$
begin
  -- Settles the messages whose last job had just ended.
  perform private.count_delivery(id, 0, 0, 0) from public.messages where status <> 'sent';
  -- Tills learn of the offers that are open.
  perform private.offers_changed(card_id)
  from (select distinct card_id from public.messages where kind = 'offer' and closed_as is null) offered;
  update private.pass_jobs set urgent = false where urgent and due_at = now();
  -- Every pass gets its new face.
  perform private.mark_shop_due(id, null, now(), google_cards_too => true) from public.businesses;
  -- So do those of deleted shops, whose clearing takes over from any sweep that was still voiding them.
  perform private.note_closed(business_id) from (
    select business_id from private.passes union select business_id from private.sweeps
    except select id from public.businesses
  ) deleted;
end $$;
