-- The jobs that run by the clock. `npm run dev` reads the same table for a timer of its own.

create table private.schedule (path text primary key, every_minutes int not null check (60 % every_minutes = 0));
alter table private.schedule enable row level security;

create function private.call_function(path text) returns void
language plpgsql set search_path = '' as $$
begin
  perform net.http_post(
    url => (select decrypted_secret from vault.decrypted_secrets where name = 'stampfinch_url') || '/functions/v1/' || path,
    headers => jsonb_build_object('Content-Type', 'application/json', 'Authorization',
      'Bearer ' || (select decrypted_secret from vault.decrypted_secrets where name = 'stampfinch_worker_secret')),
    body => '{}',
    timeout_milliseconds => 120000
  );
end $$;

-- The operator runs this once, since only they know the address and the secret. Running it again replaces both.
create function private.start_schedule(project_url text, worker_secret text) returns void
language plpgsql set search_path = '' as $$
begin
  create extension if not exists pg_cron with schema pg_catalog;
  create extension if not exists pg_net with schema extensions;
  delete from vault.secrets where name in ('stampfinch_url', 'stampfinch_worker_secret');
  perform vault.create_secret(rtrim(btrim(project_url), '/'), 'stampfinch_url');
  perform vault.create_secret(btrim(worker_secret), 'stampfinch_worker_secret');
  perform cron.schedule(
    path,
    case every_minutes when 60 then '0' else '*/' || every_minutes end || ' * * * *',
    format('select private.call_function(%L)', path)
  ) from private.schedule;
end $$;
