// The generated file lives with the Edge Functions, which can import nothing outside their folder.
export * from '../supabase/functions/_shared/database-types';
