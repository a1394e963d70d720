-- One row a business that every writer of cards locks first. Holding it gives each card change
-- its own revision, in commit order, and keeps crossing batches from deadlocking.

create table private.ledgers (
  business_id uuid primary key references public.businesses on delete cascade,
  revision bigint not null default 0,
  -- Counts the changes that touch all of a shop's passes, so that no card's row is rewritten for them.
  shared_version bigint not null default 0,
  -- The cursor tags of the latest revisions, newest first.
  tags text[] not null
) with (fillfactor = 50);
alter table private.ledgers enable row level security;

create function private.open_ledger() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  insert into private.ledgers (business_id, tags) values (new.id, array[private.new_tag(0)]);
  return null;
end $$;

create trigger open_ledger after insert on public.businesses
  for each row execute function private.open_ledger();

create function private.lock_ledger(business uuid) returns void
language plpgsql as $$
begin
  perform from private.ledgers where business_id = business for no key update;
end $$;

create function private.number_card_change() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  update private.ledgers set revision = revision + 1, tags = private.new_tag(revision + 1) || tags[:9]
  where business_id = new.business_id
  returning revision into new.revision;
  if new.revision % 10 = 9 then
    perform private.file_tags(new.business_id);
  end if;

  -- An undo restores the counts from before its action, which would wipe out any other change to them.
  if new.undoable_client_id = old.undoable_client_id
    and (new.stamps, new.rewards_open, new.deleted) <> (old.stamps, old.rewards_open, old.deleted) then
    new.undoable_client_id := null;
  end if;

  -- A card that is brought back is its own again.
  if not new.deleted then
    new.replaced_by := null;
  end if;

  -- Draws again while the last six characters, the card code, are taken in this business.
  while new.serial is null and new.revision is not null loop
    select b.serial_prefix || tail into new.serial
    from public.businesses b, private.random_code(16) tail
    where b.id = new.business_id
      and not exists (select from public.cards c where c.business_id = b.id and c.code = right(tail, 6));
  end loop;
  return new;
end $$;

create trigger number_card_change
  before insert or update of display_name, stamps, rewards_open, last_visit_at, last_stamp_at, deleted
  on public.cards for each row execute function private.number_card_change();
