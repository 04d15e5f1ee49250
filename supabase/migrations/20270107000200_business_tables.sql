-- A business, its branches, its people and its price list.

create type public.user_role as enum ('owner', 'manager', 'staff');
create type public.service_unit as enum ('item', 'kg');
create type public.device_platform as enum ('ios', 'android');

create table public.businesses (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  currency text not null check (currency ~ '^[A-Z]{3}$'),
  currency_decimals smallint not null default 2 check (currency_decimals in (0, 2, 3)),
  -- The conversion fails on a zone that Postgres does not know.
  timezone text not null check (timestamp '2000-01-01' at time zone timezone is not null),
  country text not null default 'US' check (country ~ '^[A-Z]{2}$'),
  require_task_photo boolean not null default true,
  created_at timestamptz not null default now()
);

create table public.branches (
  id uuid primary key default gen_random_uuid(),
  business_id uuid not null references public.businesses,
  name text not null,
  prefix text not null,
  address text,
  hours text,
  active boolean not null default true,
  unique (business_id, id),
  unique (business_id, prefix)
);

-- A row, because a sequence leaves gaps in order numbers and lets a poll miss a late commit.
create table private.branch_counters (
  branch_id uuid primary key references public.branches on delete cascade,
  last_order_number bigint not null default 0,
  revision bigint not null default 0
);

create table public.users (
  id uuid primary key default gen_random_uuid(),
  business_id uuid not null references public.businesses,
  auth_subject uuid not null unique,
  name text not null,
  email text not null unique,
  role public.user_role not null,
  branch_ids uuid[] not null default '{}',
  active boolean not null default true,
  push_enabled boolean not null default true,
  must_change_password boolean not null default false,
  created_at timestamptz not null default now(),
  unique (business_id, id)
);

create table public.device_tokens (
  token text primary key,
  user_id uuid not null references public.users on delete cascade,
  platform public.device_platform not null,
  updated_at timestamptz not null default now()
);

create index device_tokens_by_user on public.device_tokens (user_id);

create table public.customers (
  id uuid primary key default gen_random_uuid(),
  business_id uuid not null references public.businesses,
  branch_ids uuid[] not null default '{}',
  name text not null,
  search_name text collate "C" generated always as (private.fold(name)) stored,
  phone text not null,
  email text,
  addresses text[] not null default '{}',
  notes text,
  archived boolean not null default false,
  created_at timestamptz not null default now(),
  unique (id, business_id)
);

create index customers_by_name on public.customers (business_id, archived, search_name, id);

create index customers_by_fragment on public.customers
  using gin (business_id, search_name extensions.gin_trgm_ops, phone extensions.gin_trgm_ops)
  with (fastupdate = off);

create table public.services (
  id uuid primary key default gen_random_uuid(),
  business_id uuid not null references public.businesses,
  name text not null,
  unit public.service_unit not null,
  price bigint not null check (price >= 0),
  active boolean not null default true,
  unique (business_id, id)
);
