begin;
create extension if not exists pgtap with schema extensions;
select plan(7);

select is(private.fold(' JOSÉ  Muñoz'), 'josemunoz', 'Folding drops case, accents and spacing');
select is(private.order_number('B1', 123), 'B1-000123', 'An order number has six digits');
select is(private.order_number('B1', 1000000), 'B1-1000000', 'and more once it needs them');

select is(
  private.day_start('2026-11-01', 'America/Havana'),
  '2026-11-01 04:00Z',
  'A day with two midnights starts at the first'
);

select is(
  private.day_start('2026-09-06', 'America/Santiago'),
  '2026-09-06 04:00Z',
  'A day with no midnight starts when the day before ends'
);

select throws_ok(
  $$ select private.require(null, 'Missing') $$,
  'PT422',
  'Missing',
  'A rule that comes out null is broken'
);

select throws_ok(
  $$ insert into public.businesses (name, currency, timezone) values ('X', 'USD', 'Nowhere') $$,
  '22023',
  null,
  'A business needs a time zone that Postgres knows'
);

select * from finish();
rollback;
