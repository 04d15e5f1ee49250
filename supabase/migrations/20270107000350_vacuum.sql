-- The dashboard reads the newest rows from indexes alone, which works only for vacuumed rows.
-- By default a vacuum waits for a fifth of the table to change, which can be months of orders.

alter table public.orders
  set (autovacuum_vacuum_scale_factor = 0.002, autovacuum_vacuum_insert_scale_factor = 0.002);

alter table public.order_items
  set (autovacuum_vacuum_scale_factor = 0.002, autovacuum_vacuum_insert_scale_factor = 0.002);

alter table public.payments
  set (autovacuum_vacuum_scale_factor = 0.002, autovacuum_vacuum_insert_scale_factor = 0.002);

alter table public.tasks
  set (autovacuum_vacuum_scale_factor = 0.002, autovacuum_vacuum_insert_scale_factor = 0.002);
