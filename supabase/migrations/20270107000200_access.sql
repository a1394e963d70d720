-- Who is calling, and what they may read. Every write goes through a function.

-- The app branches on `reason` and shows `explanation`.
create function private.refuse(reason text, explanation text) returns void
language plpgsql set search_path = '' as $$
begin
  raise exception using
    message = reason,
    detail = explanation,
    errcode = case when reason in ('revoked', 'owner_only') then '42501' else 'P0001' end;
end $$;

-- Trims what a person typed, and refuses it when it is empty or too long.
create function private.typed_text(value text, label text, longest int) returns text
language plpgsql set search_path = '' as $$
declare
  trimmed text := regexp_replace(left(value, 10000), '^\s+|\s+$', '', 'g');
begin
  if coalesce(char_length(trimmed), 0) not between 1 and longest then
    perform private.refuse('invalid', format('%s needs 1 to %s characters.', label, longest));
  end if;
  return trimmed;
end $$;

create function private.caller() returns public.members
language plpgsql stable security definer set search_path = '' as $$
declare
  member public.members;
begin
  select * into member from public.members where user_id = (select auth.uid()) and not revoked;
  if not found then
    perform private.refuse('revoked', 'Your access to this shop was removed.');
  end if;
  return member;
end $$;

create function private.calling_owner() returns public.members
language plpgsql stable security definer set search_path = '' as $$
declare
  member public.members := private.caller();
begin
  if member.role <> 'owner' then
    perform private.refuse('owner_only', 'Only the owner can do this.');
  end if;
  return member;
end $$;

-- Policies run with the caller's rights.
grant execute on function private.caller, private.calling_owner to authenticated;

-- How an Edge Function learns that its caller is an owner, and of what.
create function public.owned_business() returns uuid
language sql stable set search_path = '' as $$ select business_id from private.calling_owner() $$;
grant execute on function public.owned_business to authenticated;

-- When stamping and messages stop. A paying shop gets 72 hours more, in case the store cannot be reached.
create function private.service_ends_at(s public.subscriptions) returns timestamptz
language sql stable as $$
  select case
    when s.status = 'trial' then s.trial_ends_at
    when s.status = 'active' then coalesce(s.period_ends_at + interval '72 hours', 'infinity')
    when s.status = 'grace' then coalesce(s.grace_ends_at + interval '72 hours', 'infinity')
    when coalesce(s.period_ends_at, s.trial_ends_at) <= now() then coalesce(s.period_ends_at, s.trial_ends_at)
    else '-infinity'
  end
$$;

-- The status here is the one in force: a trial ends by its date, with no job.
create function private.subscription_json(s public.subscriptions) returns json
language sql stable as $$
  select json_build_object(
    'status', case when private.service_ends_at(s) <= now() then 'expired' else s.status end,
    'trial_ends_at', s.trial_ends_at,
    'period_ends_at', s.period_ends_at,
    'plan', s.plan
  )
$$;

create function private.shop_json(b public.businesses, s public.subscriptions) returns json
language sql stable as $$
  select json_build_object(
    'id', b.id,
    'name', b.name,
    'serial_prefix', b.serial_prefix,
    'enrol_token', b.enrol_token,
    'stamp_goal', b.stamp_goal,
    'reward_text', b.reward_text,
    'stamp_icon', b.stamp_icon,
    'stamp_image_url', b.stamp_image_url,
    'color_bg', b.color_bg,
    'color_fg', b.color_fg,
    'subscription', private.subscription_json(s)
  )
$$;

alter table public.businesses enable row level security;
alter table public.members enable row level security;
alter table public.subscriptions enable row level security;
alter table public.cards enable row level security;
alter table public.stamp_events enable row level security;
alter table public.messages enable row level security;
alter table public.device_registrations enable row level security;

grant select on public.businesses, public.members, public.subscriptions, public.cards,
  public.stamp_events, public.messages to authenticated;

-- The operator's service key can mend or import data.
grant select, insert, update, delete on all tables in schema public to service_role;
grant execute on function private.random_code to service_role;

create policy "members read their shop" on public.businesses for select to authenticated
  using (id = (select business_id from private.caller()));
create policy "members read their colleagues" on public.members for select to authenticated
  using (business_id = (select c.business_id from private.caller() c));
create policy "members read their subscription" on public.subscriptions for select to authenticated
  using (business_id = (select c.business_id from private.caller() c));
create policy "members read their cards" on public.cards for select to authenticated
  using (business_id = (select c.business_id from private.caller() c));
create policy "members read their cards' events" on public.stamp_events for select to authenticated
  using ((select c.business_id from private.caller() c)
    = (select business_id from public.cards where cards.id = card_id));
create policy "owners read their messages" on public.messages for select to authenticated
  using (business_id = (select c.business_id from private.calling_owner() c));

-- Lets Support check the connection and the device's clock, signed in or not.
create function public.server_time() returns timestamptz
language sql stable set search_path = '' as $$ select now() $$;
grant execute on function public.server_time to anon, authenticated;
