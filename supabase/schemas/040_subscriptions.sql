-- Whether a shop may stamp and send messages.

create type public.subscription_status as enum ('trial', 'active', 'grace', 'expired');

create type public.subscription_plan as enum ('monthly', 'yearly');

create table public.subscriptions (
  business_id uuid primary key references public.businesses on delete cascade,
  status public.subscription_status not null default 'trial',
  trial_ends_at timestamptz not null default now() + interval '720 hours',
  period_ends_at timestamptz,
  grace_ends_at timestamptz,
  plan public.subscription_plan,
  store text,
  -- The plan that the store bills next. Null once it will bill no more.
  renews_as public.subscription_plan
);

alter table public.subscriptions enable row level security;
grant select, insert, update, delete on public.subscriptions to service_role;
grant select on public.subscriptions to authenticated;
create policy "members read their subscription" on public.subscriptions for select to authenticated
  using (business_id = (select c.business_id from private.caller() c));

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
    'plan', s.plan,
    'grace_ends_at', s.grace_ends_at,
    'store', s.store,
    'renews_as', s.renews_as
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
