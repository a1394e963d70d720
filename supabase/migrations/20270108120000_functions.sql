-- Written by `npm run migration` from supabase/schemas, which is where to read and edit these.

set check_function_bodies = off;
