-- What must hold of every table and function, including those that are added later.
begin;
create extension if not exists pgtap with schema extensions;
select plan(8);

create temporary view own_tables as
select oid, relname, relnamespace, relrowsecurity
from pg_class
where relkind = 'r' and relnamespace in ('public'::regnamespace, 'private'::regnamespace);

create temporary view own_functions as
select oid, proname, pronamespace, prosecdef, proconfig
from pg_proc p
where pronamespace in ('public'::regnamespace, 'private'::regnamespace)
  and not exists (select from pg_depend where objid = p.oid and deptype = 'e');

select is_empty(
  $$ select relname from own_tables
     where relnamespace = 'public'::regnamespace and not relrowsecurity $$,
  'Every public table has row-level security'
);

select is_empty(
  $$ select relname from own_tables
     where has_table_privilege('anon', oid, 'select, insert, update, delete, truncate') $$,
  'Someone with no account can use no table'
);

select is_empty(
  $$ select relname from own_tables
     where has_table_privilege('authenticated', oid, 'insert, update, delete, truncate') $$,
  'Signed-in users write to no table directly'
);

select is_empty(
  $$ select proname from own_functions where has_function_privilege('anon', oid, 'execute') $$,
  'Someone with no account can run no function'
);

select ok(
  not has_schema_privilege('authenticated', 'private', 'usage'),
  'The private schema is closed to signed-in users'
);

select is_empty(
  $$ select proname from own_functions
     where prosecdef and not coalesce('search_path=""' = any (proconfig), false) $$,
  'Every function that bypasses policies has a fixed search path'
);

select is_empty(
  $$ select conname
     from pg_constraint
     join pg_attribute on attrelid = conrelid and attname = 'business_id'
     where contype = 'f' and connamespace = 'public'::regnamespace and attnum <> all (conkey) $$,
  'Every foreign key includes the business, so no row can point into another'
);

select is_empty(
  $$ select indexrelid::regclass from pg_index
     where pg_get_expr(indpred, indrelid) ~ 'private\.' $$,
  'No partial index depends on a function that users may not run'
);

select * from finish();
rollback;
