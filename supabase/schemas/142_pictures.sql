-- An owner's uploads. The `pictures` function stores and removes the files, which SQL cannot do.

-- Counts a picture that the shop does not have yet. Answers the uploads that it has stopped using, for removal.
-- One under a day old may still be on its way into a design.
create function public.admit_picture(business uuid, path text) returns json
language plpgsql security definer set search_path = '' as $$
begin
  if path not in (select private.pictures_of(business)) then
    if not private.spend_allowance(business, 'pictures', 50, '1 day') then
      perform private.refuse('too_many_pictures', 'A shop can upload 50 pictures in 24 hours. Try again tomorrow.');
    end if;
  end if;

  return to_json(array(
    select o.name from storage.objects o, public.businesses b
    where b.id = business and o.bucket_id = 'pictures' and o.name in (select private.pictures_of(business))
      and o.name ~ '/(logo|stamp)-'
      and o.updated_at < now() - interval '1 day'
      and o.name not in (path, coalesce(b.logo_url, ''), coalesce(b.stamp_image_url, ''))
    limit 100
  ));
end $$;
grant execute on function public.admit_picture to service_role;
