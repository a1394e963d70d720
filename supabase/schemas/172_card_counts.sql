-- How many cards and open rewards a shop has. They are kept as cards change, since adding them up reads every card.

create table private.card_counts (
  business_id uuid primary key references public.businesses on delete cascade,
  cards bigint not null,
  rewards_open bigint not null
) with (fillfactor = 50);
alter table private.card_counts enable row level security;

-- Its argument is 1 for cards that came, and -1 for cards that went. Their shop may have gone with them.
create function private.count_cards() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  insert into private.card_counts as n
  select business_id, tg_argv[0]::int * count(*), tg_argv[0]::int * sum(rewards_open)
  from counted where not deleted group by business_id
  having exists (select from public.businesses where id = business_id)
  on conflict (business_id) do update
  set cards = n.cards + excluded.cards, rewards_open = n.rewards_open + excluded.rewards_open;
  return null;
end $$;

create trigger count_new_cards after insert on public.cards referencing new table as counted
  for each statement execute function private.count_cards('1');

create trigger count_deleted_cards after delete on public.cards referencing old table as counted
  for each statement execute function private.count_cards('-1');

create function private.recount_card() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  was_live int := (not old.deleted)::int;
  is_live int := (not new.deleted)::int;
begin
  insert into private.card_counts as n
  values (new.business_id, is_live - was_live, is_live * new.rewards_open - was_live * old.rewards_open)
  on conflict (business_id) do update
  set cards = n.cards + excluded.cards, rewards_open = n.rewards_open + excluded.rewards_open;
  return null;
end $$;

create trigger recount_card after update of rewards_open, deleted on public.cards
  for each row when (old.rewards_open <> new.rewards_open or old.deleted <> new.deleted)
  execute function private.recount_card();

-- With the goal that the list's stamps count towards.
create function public.customer_counts() returns json
language plpgsql stable security definer set search_path = '' as $$
declare
  business uuid := (private.caller()).business_id;
begin
  return (
    select json_build_object(
      'cards', coalesce(n.cards, 0), 'rewards_open', coalesce(n.rewards_open, 0), 'stamp_goal', b.stamp_goal)
    from public.businesses b left join private.card_counts n on n.business_id = b.id where b.id = business
  );
end $$;
grant execute on function public.customer_counts to authenticated;
