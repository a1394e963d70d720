-- `public` is what the API can see; `private` is reached only through functions.

-- A function may name what a later file makes.
set check_function_bodies = off;

create schema private;
grant usage on schema private to authenticated;

-- A function is callable only once it is granted.
alter default privileges revoke execute on functions from public;
alter default privileges in schema public revoke all on functions from anon, authenticated;
alter default privileges in schema public revoke all on tables from anon, authenticated;
alter default privileges in schema public revoke all on sequences from anon, authenticated;

-- Crockford base 32. 256 is a multiple of 32, so every character is equally likely.
create function private.random_code(size int) returns text
language sql volatile security definer set search_path = '' as $$
  select string_agg(substr('0123456789ABCDEFGHJKMNPQRSTVWXYZ', get_byte(bytes, i) % 32 + 1, 1), '')
  from extensions.gen_random_bytes(size) bytes, generate_series(0, size - 1) i
$$;
grant execute on function private.random_code to service_role;

-- The app branches on `reason` and shows `explanation`.
create function private.refuse(reason text, explanation text) returns void
language plpgsql set search_path = '' as $$
begin
  raise exception using
    message = reason,
    detail = explanation,
    errcode = case when reason in ('revoked', 'session_ended', 'owner_only') then '42501' else 'P0001' end;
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

-- Lets Support check the connection and the device's clock, signed in or not.
create function public.server_time() returns timestamptz
language sql stable set search_path = '' as $$ select now() $$;
grant execute on function public.server_time to anon, authenticated, service_role;
