-- A token stays valid for up to an hour after its session has ended, so each call looks the session up.

-- The sessions that an account had when it was revoked. They stay out, even if the account joins again.
create table private.revoked_sessions (
  user_id uuid not null references auth.users on delete cascade,
  session_id uuid not null,
  primary key (user_id, session_id)
);
alter table private.revoked_sessions enable row level security;

-- Null only when the project's operator, not Supabase Auth, has named the user.
create function private.session_id() returns uuid
language sql stable as $$ select (auth.jwt()->>'session_id')::uuid $$;

create function private.require_session(session uuid) returns void
language plpgsql stable as $$
begin
  perform from auth.sessions where id = session;
  if not found and session is not null then
    perform private.refuse('session_ended', 'Your session has ended. Sign in again.');
  end if;
end $$;
