-- Orders and all that hangs on them. Each child row repeats its order's business and branch,
-- held true by the foreign key, so policies and dashboard figures need no join.

create type public.order_type as enum ('walkin', 'pickup');
create type public.order_status as enum (
  'pickup_scheduled', 'received', 'in_process', 'ready', 'out_for_delivery', 'delivered',
  'cancelled'
);
create type public.payment_method as enum ('cash', 'card', 'other');
create type public.task_kind as enum ('pickup', 'wash', 'dryclean', 'iron', 'delivery');
create type public.task_status as enum ('open', 'in_progress', 'done', 'cancelled');

-- Partial indexes spell these three out. Were one to call them, a connection that first met it as
-- a user who may not run them would stop using that index for everyone.
create function private.is_open(p_status public.order_status)
returns boolean
language sql
immutable
return p_status not in ('delivered', 'cancelled');

create function private.is_unpaid(p_status public.order_status, p_paid boolean, p_total bigint)
returns boolean
language sql
immutable
return not p_paid and p_total > 0 and p_status <> 'cancelled';

create function private.is_unfinished(p_status public.task_status)
returns boolean
language sql
immutable
return p_status in ('open', 'in_progress');

-- Seconds spent in each status, in the enum's order, and null for one that was never left.
-- An order that was stepped back adds up its stays.
create function private.seconds_by_status(p_history public.order_status[], p_times timestamptz[])
returns float8[]
language sql
immutable
return array(
  select (
    select sum(date_part('epoch', p_times[step + 1] - p_times[step]))
    from unnest(array_positions(p_history, status)) step
  )
  from unnest(enum_range(null::public.order_status)) status
);

create table public.orders (
  id uuid primary key default gen_random_uuid(),
  business_id uuid not null,
  branch_id uuid not null,
  customer_id uuid, -- null once the customer is deleted
  type public.order_type not null,
  status public.order_status not null,
  status_version integer not null default 0, -- raised by each move
  edit_version integer not null default 0, -- raised by each edit
  revision integer not null default 0, -- raised by any change, so a phone keeps its newest copy
  due_at timestamptz not null,
  created_by uuid not null,
  created_at timestamptz not null default now(),
  updated_at timestamptz not null default now(),
  subtotal bigint not null,
  discount bigint not null default 0,
  total bigint not null,
  paid boolean not null default false,
  number text not null,
  pickup_address text,
  pickup_window_start timestamptz,
  pickup_window_end timestamptz,
  delivery_address text,
  tag_code text,
  notes text,
  cancel_reason text,
  ready_at timestamptz, -- when it was last made ready
  delivered_at timestamptz,
  cancelled_at timestamptz,
  -- Every status it entered and when, kept here so the dashboard need not read the events.
  status_history public.order_status[] not null default '{}',
  status_times timestamptz[] not null default '{}',
  status_seconds float8[]
    generated always as (private.seconds_by_status(status_history, status_times)) stored,
  check (discount between 0 and subtotal and total = subtotal - discount),
  unique (number, business_id),
  unique (id, branch_id, business_id) include (due_at),
  foreign key (business_id, branch_id) references public.branches (business_id, id),
  foreign key (business_id, customer_id) references public.customers (business_id, id),
  foreign key (business_id, created_by) references public.users (business_id, id)
);

create index orders_by_business on public.orders (business_id, due_at, id)
  include (branch_id, customer_id);
create index orders_by_branch on public.orders (branch_id, due_at, id)
  include (customer_id);
create index orders_by_customer on public.orders (customer_id, due_at, id)
  include (branch_id);
create index orders_by_creation on public.orders (branch_id, created_at);
create index orders_by_creator on public.orders (created_by);
create index orders_by_tag on public.orders (private.fold(tag_code), branch_id)
  where tag_code is not null;
create index orders_open on public.orders (branch_id, due_at, id)
  where status not in ('delivered', 'cancelled');
create index orders_unpaid on public.orders (branch_id)
  include (status, total, due_at, id)
  where not paid and total > 0 and status <> 'cancelled';
create index orders_delivered on public.orders (branch_id, delivered_at)
  include (created_at, ready_at, due_at, id, status_seconds)
  where delivered_at is not null;
create index orders_cancelled on public.orders (branch_id, cancelled_at)
  include (due_at, id)
  where status = 'cancelled';

create table public.order_items (
  id uuid primary key default gen_random_uuid(),
  business_id uuid not null,
  branch_id uuid not null,
  order_id uuid not null,
  service_id uuid not null,
  position integer not null,
  name text not null,
  unit public.service_unit not null,
  quantity numeric not null,
  unit_price bigint not null,
  line_total bigint not null,
  booked_at timestamptz, -- the order's created_at, or null once it is cancelled
  unique (order_id, position),
  foreign key (order_id, branch_id, business_id)
    references public.orders (id, branch_id, business_id),
  foreign key (business_id, service_id) references public.services (business_id, id)
);

create index order_items_booked on public.order_items (branch_id, booked_at)
  include (service_id, line_total, order_id);

create table public.payments (
  id uuid primary key default gen_random_uuid(),
  business_id uuid not null,
  branch_id uuid not null,
  order_id uuid not null,
  seq bigint generated always as identity, -- arrival order, since queued changes are backdated
  amount bigint not null,
  method public.payment_method not null,
  taken_by uuid not null,
  created_at timestamptz not null default now(),
  foreign key (order_id, branch_id, business_id)
    references public.orders (id, branch_id, business_id),
  foreign key (business_id, taken_by) references public.users (business_id, id)
);

create index payments_by_order on public.payments (order_id);
create index payments_by_taker on public.payments (taken_by);
create index payments_by_time on public.payments (branch_id, created_at)
  include (amount, method, order_id);

create table public.order_notes (
  id uuid primary key default gen_random_uuid(),
  business_id uuid not null,
  branch_id uuid not null,
  order_id uuid not null,
  seq bigint generated always as identity,
  change_id uuid not null, -- lets a phone match the note to its pending copy
  author_id uuid not null,
  note text not null,
  created_at timestamptz not null default now(),
  foreign key (order_id, branch_id, business_id)
    references public.orders (id, branch_id, business_id),
  foreign key (business_id, author_id) references public.users (business_id, id)
);

create index order_notes_by_order on public.order_notes (order_id);
create index order_notes_by_author on public.order_notes (author_id);

create table public.tasks (
  id uuid primary key default gen_random_uuid(),
  business_id uuid not null,
  branch_id uuid not null,
  order_id uuid not null,
  kind public.task_kind not null,
  assignee_id uuid not null,
  status public.task_status not null default 'open',
  due_at timestamptz not null,
  assigned_at timestamptz not null default now(),
  started_at timestamptz,
  done_at timestamptz,
  cancelled_at timestamptz,
  photo_ids uuid[] not null default '{}',
  unique (order_id, id, business_id),
  foreign key (order_id, branch_id, business_id)
    references public.orders (id, branch_id, business_id),
  foreign key (business_id, assignee_id) references public.users (business_id, id)
);

create index tasks_by_assignee on public.tasks (assignee_id, status);
create index tasks_by_due_time on public.tasks (branch_id, due_at)
  include (assignee_id, status, done_at, cancelled_at);
create index tasks_unfinished on public.tasks (branch_id)
  include (assignee_id, due_at, order_id)
  where status in ('open', 'in_progress');
create index tasks_done on public.tasks (branch_id, done_at)
  include (assignee_id)
  where done_at is not null;

create table public.photos (
  id uuid primary key default gen_random_uuid(),
  business_id uuid not null,
  branch_id uuid not null,
  order_id uuid not null,
  task_id uuid,
  file_ref text not null,
  taken_by uuid not null,
  created_at timestamptz not null default now(),
  foreign key (order_id, branch_id, business_id)
    references public.orders (id, branch_id, business_id),
  foreign key (order_id, task_id, business_id)
    references public.tasks (order_id, id, business_id),
  foreign key (business_id, taken_by) references public.users (business_id, id)
);

create index photos_by_order on public.photos (order_id);
create index photos_by_taker on public.photos (taken_by);

create table public.activity_events (
  id uuid primary key default gen_random_uuid(),
  business_id uuid not null,
  branch_id uuid not null,
  order_id uuid,
  seq bigint generated always as identity,
  actor_id uuid not null,
  kind text not null,
  status public.order_status, -- the status that the order entered, if it moved
  message text not null,
  created_at timestamptz not null default now(),
  foreign key (business_id, branch_id) references public.branches (business_id, id),
  foreign key (order_id, branch_id, business_id)
    references public.orders (id, branch_id, business_id),
  foreign key (business_id, actor_id) references public.users (business_id, id)
);

create index activity_events_by_order on public.activity_events (order_id);
create index activity_events_by_actor on public.activity_events (actor_id);
create index activity_events_by_time on public.activity_events (branch_id, created_at, seq);
