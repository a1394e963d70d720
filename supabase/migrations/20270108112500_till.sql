set statement_timeout = 0;
select private.lock_all_tables();

-- Why a refusal happened and when it arrived, and the tags by which a till notices a restored backup.

alter table private.scan_receipts
  add column cause text,
  add column arrived_at timestamptz,
  add column offer_id uuid,
  add column typed boolean not null default false;

update private.scan_receipts set arrived_at = at;

-- A stored receipt does not name what its undo was for. One that closely follows a refused redeem was for that.
update private.scan_receipts set cause = 'taken_back'
where (business_id, client_id) in (
  select business_id, client_id from (
    select *, lead(reason) over in_order next_reason, lead(at) over in_order next_at from private.scan_receipts
    where card_id in (select card_id from private.scan_receipts where reason = 'no_reward')
    window in_order as (partition by card_id, member_id order by at)
  ) r
  where reason = 'no_reward' and next_reason = 'cannot_undo' and next_at <= at + interval '5 minutes'
);

alter table private.scan_receipts
  alter arrived_at set not null,
  alter arrived_at set default clock_timestamp();

drop index private.scan_receipts_no_reward;
create index scan_receipts_doubles_by_card on private.scan_receipts (card_id, at)
  where reason in ('no_reward', 'offer_used') and (cause is null or cause in ('goal_raised', 'withdrawn'));
create index scan_receipts_doubles_by_shop on private.scan_receipts (business_id, arrived_at)
  where reason in ('no_reward', 'offer_used') and (cause is null or cause in ('goal_raised', 'withdrawn'));

create table private.cursor_tags (
  business_id uuid not null references private.ledgers on delete cascade,
  slot int not null,
  tag text not null,
  primary key (business_id, slot)
);
alter table private.cursor_tags enable row level security;
