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
