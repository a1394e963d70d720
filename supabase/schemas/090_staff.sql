-- Inviting staff, and revoking them.

create table private.invites (
  code text primary key default private.random_code(8),
  business_id uuid not null references public.businesses on delete cascade,
  expires_at timestamptz not null default now() + interval '24 hours'
);
create index on private.invites (business_id);
alter table private.invites enable row level security;

create table private.invite_guesses (
  user_id uuid not null references auth.users on delete cascade,
  at timestamptz not null default now()
);
create index on private.invite_guesses (user_id);
alter table private.invite_guesses enable row level security;

create function public.create_invite() returns json
language plpgsql security definer set search_path = '' as $$
declare
  business uuid := (private.calling_owner()).business_id;
  invite private.invites;
begin
  delete from private.invites where business_id = business and expires_at <= now();
  if (select count(*) from private.invites where business_id = business) >= 50 then
    perform private.refuse('too_many_invites', 'You have 50 unused invite codes. Each expires after 24 hours.');
  end if;
  insert into private.invites (business_id) values (business) returning * into invite;
  return json_build_object('code', invite.code, 'expires_at', invite.expires_at);
end $$;
grant execute on function public.create_invite to authenticated;

create function public.list_invites() returns json
language plpgsql stable security definer set search_path = '' as $$
declare
  business uuid := (private.calling_owner()).business_id;
begin
  return to_json(array(
    select json_build_object('code', code, 'expires_at', expires_at)
    from private.invites where business_id = business and expires_at > now() order by expires_at desc
  ));
end $$;
grant execute on function public.list_invites to authenticated;

create function public.cancel_invite(code text) returns void
language plpgsql security definer set search_path = '' as $$
declare
  business uuid := (private.calling_owner()).business_id;
begin
  delete from private.invites i where i.code = cancel_invite.code and i.business_id = business;
end $$;
grant execute on function public.cancel_invite to authenticated;

-- A wrong code answers null instead of raising, since an error would roll back the count of guesses.
create function public.join_business(code text, device_name text) returns json
language plpgsql security definer set search_path = '' as $$
declare
  device text := private.typed_text(device_name, 'The device name', 40);
  business uuid;
begin
  perform private.require_newcomer();
  delete from private.invite_guesses where user_id = auth.uid() and at < now() - interval '1 hour';
  if (select count(*) from private.invite_guesses where user_id = auth.uid()) >= 10 then
    perform private.refuse('too_many_guesses', 'Too many wrong codes. Try again in an hour.');
  end if;

  delete from private.invites i where i.code = join_business.code and i.expires_at > now()
  returning i.business_id into business;
  if business is null then
    insert into private.invite_guesses (user_id) values (auth.uid());
    return null;
  end if;
  return private.add_member(business, 'staff', device);
end $$;
grant execute on function public.join_business to authenticated;

create function public.list_staff() returns json
language plpgsql stable set search_path = '' as $$
declare
  business uuid := (private.calling_owner()).business_id;
begin
  return to_json(array(
    select json_build_object('id', id, 'device_name', device_name, 'created_at', created_at,
      'last_contact_at', last_contact_at, 'app_version', app_version)
    from public.members where business_id = business and role = 'staff' and not revoked order by created_at
  ));
end $$;
grant execute on function public.list_staff to authenticated;

-- The person may have seen any of the shop's unused codes, so those go too.
create function public.revoke_member(member_id uuid) returns void
language plpgsql security definer set search_path = '' as $$
declare
  business uuid := (private.calling_owner()).business_id;
  member public.members;
begin
  select * into member from public.members
  where id = member_id and business_id = business and role = 'staff' for no key update;
  if not found then
    perform private.refuse('unknown_member', 'That is not a staff device of this shop.');
  elsif member.revoked then
    -- The account may work somewhere else by now.
    return;
  end if;

  update public.members set revoked = true where id = member.id;
  insert into private.revoked_sessions select user_id, id from auth.sessions where user_id = member.user_id
  on conflict do nothing;
  delete from private.invites where business_id = business;
end $$;
grant execute on function public.revoke_member to authenticated;
