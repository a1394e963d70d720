set statement_timeout = 0;
select private.lock_all_tables();

-- Names are now searched without their spaces and punctuation. This moves no revision and updates no pass.
update public.cards set search_name = replace(private.fold(display_name), ' ', '') where display_name is not null;
