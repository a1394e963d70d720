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

-- Whether any character shows. Spaces, controls, Unicode's default-ignorable characters and three blank
-- symbols do not, here as in lib/text/tidy.ts.
create function private.is_visible(value text) returns boolean
language sql immutable as $$
  select value ~ ('[^\u0001-\u0020\u007F-\u00A0\u00AD\u034F\u061C\u115F\u1160\u1680\u17B4\u17B5\u180B-\u180F'
    || '\u2000-\u200F\u2028-\u202F\u205F-\u206F\u2800\u3000\u3164\uFE00-\uFE0F\uFEFF\uFFA0\uFFF0-\uFFF8\uFFFC'
    || '\U0001BCA0-\U0001BCA3\U0001D159\U0001D173-\U0001D17A\U000E0000-\U000E0FFF]')
$$;

-- Trims what a person typed, and refuses it when nothing shows or it is too long.
create function private.typed_text(value text, label text, longest int) returns text
language plpgsql set search_path = '' as $$
declare
  trimmed text := regexp_replace(left(value, 10000), '^\s+|\s+$', '', 'g');
begin
  if private.is_visible(trimmed) is not true or char_length(trimmed) > longest then
    perform private.refuse('invalid', format('%s needs 1 to %s characters.', label, longest));
  end if;
  return trimmed;
end $$;

-- Lets Support check the connection and the device's clock, signed in or not.
create function public.server_time() returns timestamptz
language sql stable set search_path = '' as $$ select now() $$;
grant execute on function public.server_time to anon, authenticated, service_role;

-- A migration takes every table at once or none, since one that held some while it waited would deadlock with a till.
create function private.lock_all_tables() returns void
language plpgsql set lock_timeout = '200ms' as $$
begin
  loop
    begin
      execute (select 'lock ' || string_agg(format('%I.%I', schemaname, tablename), ',') from pg_tables
        where schemaname in ('public', 'private') and tableowner = current_user);
      return;
    exception when lock_not_available then
      perform pg_sleep(0.2);
    end;
  end loop;
end $$;
