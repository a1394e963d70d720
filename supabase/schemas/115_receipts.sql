-- The first answer to each client_id, so that a replay gets the same one.

create table private.scan_receipts (
  business_id uuid not null references private.ledgers on delete cascade,
  client_id text not null check (char_length(client_id) = 21),
  contents_hash uuid not null,
  member_id uuid not null,
  -- After following any moves.
  card_id uuid,
  at timestamptz not null,
  revision bigint,
  reason text,
  -- What lay behind the refusal, when `reason` alone would mislead.
  cause text,
  arrived_at timestamptz not null default clock_timestamp(),
  offer_id uuid,
  typed boolean not null default false,
  primary key (business_id, client_id),
  check ((revision is null) <> (reason is null))
);
-- A reward or an offer that was handed over though not due shows in the card's history and the owner's Activity.
-- With no cause, it was handed over twice.
create index scan_receipts_doubles_by_card on private.scan_receipts (card_id, at)
  where reason in ('no_reward', 'offer_used') and (cause is null or cause in ('goal_raised', 'withdrawn'));
create index scan_receipts_doubles_by_shop on private.scan_receipts (business_id, arrived_at)
  where reason in ('no_reward', 'offer_used') and (cause is null or cause in ('goal_raised', 'withdrawn'));
alter table private.scan_receipts enable row level security;
