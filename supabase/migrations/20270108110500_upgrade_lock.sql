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
