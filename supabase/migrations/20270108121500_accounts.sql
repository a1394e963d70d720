set statement_timeout = 0;
select private.lock_all_tables();

-- The same rules again: a policy remembers the columns that `members` had when it was written.
alter policy "members read their shop" on public.businesses
  using (id = (select business_id from private.caller()));
alter policy "members read their colleagues" on public.members
  using (business_id = (select c.business_id from private.caller() c));
alter policy "members read their subscription" on public.subscriptions
  using (business_id = (select c.business_id from private.caller() c));
alter policy "members read their cards" on public.cards
  using (business_id = (select c.business_id from private.caller() c));
alter policy "members read their cards' events" on public.stamp_events
  using (business_id = (select c.business_id from private.caller() c));
alter policy "owners read their messages" on public.messages
  using (business_id = (select c.business_id from private.calling_owner() c));

-- Accounts that have joined again are left alone: nothing says which of their sessions came after the revocation.
insert into private.revoked_sessions
select user_id, id from auth.sessions
where user_id in (select user_id from public.members group by user_id having bool_and(revoked))
on conflict do nothing;
