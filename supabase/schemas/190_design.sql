-- The Design tab.

create function private.design_json(b public.businesses) returns json
language sql stable as $$
  select json_build_object(
    'id', b.id, 'name', b.name, 'type', b.type, 'color_bg', b.color_bg, 'color_fg', b.color_fg,
    'logo_url', b.logo_url, 'stamp_icon', b.stamp_icon, 'stamp_image_url', b.stamp_image_url,
    'stamp_goal', b.stamp_goal, 'reward_text', b.reward_text, 'lat', b.lat, 'lng', b.lng
  )
$$;

create function public.shop_design() returns json
language sql stable security definer set search_path = '' as $$
  select private.design_json(b) from private.calling_owner() owner left join public.businesses b on b.id = owner.business_id
$$;
grant execute on function public.shop_design to authenticated;

-- Saves the fields in `changes`. A save that arrives after a later one of the same editor is dropped,
-- since the later one carried its changes too. `expected` holds fields as the caller last saw them.
create function public.save_design(changes jsonb, editor text, edit int, expected jsonb default null) returns json
language plpgsql security definer set search_path = '' as $$
declare
  business uuid := (private.calling_owner()).business_id;
  shop public.businesses;
  rule text;
begin
  perform private.lock_ledger(business);
  select * into shop from public.businesses where id = business;
  if shop.design_editor = editor and shop.design_edit >= edit then
    return private.design_json(shop);
  end if;
  if not private.design_json(shop)::jsonb @> expected then
    perform private.refuse('design_changed', 'The design was changed on another device.');
  end if;

  shop := jsonb_populate_record(shop, changes);
  if exists (
    select from (values ('logo', shop.logo_url), ('stamp', shop.stamp_image_url)) picture (kind, path)
    where path is not null and not exists (
      select from storage.objects o
      where o.bucket_id = 'pictures' and o.name = path and starts_with(path, business || '/' || kind || '-'))
  ) then
    perform private.refuse('invalid', 'That picture was not uploaded for this shop. Choose it again.');
  end if;

  update public.businesses set
    name = private.typed_text(shop.name, 'The business name', 40),
    reward_text = private.typed_text(shop.reward_text, 'The reward', 60),
    color_bg = upper(shop.color_bg), color_fg = upper(shop.color_fg), logo_url = shop.logo_url,
    stamp_icon = shop.stamp_icon, stamp_image_url = shop.stamp_image_url, stamp_goal = shop.stamp_goal,
    lat = shop.lat, lng = shop.lng, design_editor = editor, design_edit = edit
  where id = business
  returning * into shop;
  return private.design_json(shop);
exception when data_exception or integrity_constraint_violation then
  get stacked diagnostics rule = message_text;
  perform private.refuse('invalid', rule);
end $$;
grant execute on function public.save_design to authenticated;

-- Whom a change touches: the cards that `goal` would make full, and the cards that have a reward waiting.
create function public.design_reach(goal int) returns json
language plpgsql stable security definer set search_path = '' as $$
declare
  business uuid := (private.calling_owner()).business_id;
begin
  return (
    select json_build_object(
      'at_goal', count(*) filter (where stamps >= goal), 'with_reward', count(*) filter (where rewards_open > 0))
    from public.cards where business_id = business and not deleted
  );
end $$;
grant execute on function public.design_reach to authenticated;
