-- Who is calling and what they may see. Policies and functions share these helpers.

create function private.covers_branch(
  p_role public.user_role,
  p_branch_ids uuid[],
  p_branch_id uuid
)
returns boolean
language sql
immutable
return p_role = 'owner' or p_branch_id = any (p_branch_ids);

create function private.shares_branch(p_caller public.users, p_branch_ids uuid[])
returns boolean
language sql
immutable
return (p_caller).role = 'owner' or (p_caller).branch_ids && p_branch_ids;

-- An unfinished task whose assignee fails this test shows as unassigned.
create function private.works_at(p_user public.users, p_branch_id uuid)
returns boolean
language sql
immutable
return (p_user).active and private.covers_branch((p_user).role, (p_user).branch_ids, p_branch_id);

create function private.sees_user(p_caller public.users, p_user public.users)
returns boolean
language sql
immutable
return (p_user).business_id = (p_caller).business_id
  and (p_caller).role <> 'staff'
  and ((p_user).role = 'owner' or private.shares_branch(p_caller, (p_user).branch_ids));

-- The caller's users row, with branch_ids set to the branches that they really cover.
-- Null for anyone who may see no business data.
create function private.caller()
returns public.users
language plpgsql
stable
security definer
set search_path = ''
as $$
declare
  v_user public.users;
begin
  select * into v_user
  from public.users
  where auth_subject = (select auth.uid()) and active and not must_change_password;

  if not found then
    return null;
  end if;

  v_user.branch_ids := array(
    select id
    from public.branches
    where business_id = v_user.business_id
      and private.covers_branch(v_user.role, v_user.branch_ids, id)
    order by id
  );
  return v_user;
end;
$$;

create function private.require_caller(p_lowest_role public.user_role default 'staff')
returns public.users
language plpgsql
stable
as $$
declare
  v_caller public.users := private.caller();
begin
  if v_caller.id is null then
    perform private.refuse(403, 'Your account has no access to this business.');
  elsif p_lowest_role = 'owner' and v_caller.role <> 'owner' then
    perform private.refuse(403, 'Only an owner can do this.');
  elsif p_lowest_role = 'manager' and v_caller.role = 'staff' then
    perform private.refuse(403, 'Only an owner or manager can do this.');
  end if;
  return v_caller;
end;
$$;

create function private.require_own_branches(p_caller public.users, p_branch_ids uuid[])
returns void
language plpgsql
stable
as $$
begin
  if not p_branch_ids <@ p_caller.branch_ids then
    perform private.refuse(403, 'That is not one of your branches.');
  end if;
end;
$$;

-- The one branch asked for, or else all of the caller's.
create function private.branch_scope(p_caller public.users, p_branch_id uuid)
returns uuid[]
language plpgsql
stable
as $$
begin
  if p_branch_id is null then
    return p_caller.branch_ids;
  end if;
  perform private.require_own_branches(p_caller, array[p_branch_id]);
  return array[p_branch_id];
end;
$$;

create function private.visible_order(p_caller public.users, p_order_id uuid)
returns public.orders
language plpgsql
stable
as $$
declare
  v_order public.orders;
begin
  select * into v_order from public.orders where id = p_order_id;

  if not found or v_order.branch_id <> all (p_caller.branch_ids) then
    perform private.refuse(404, 'This order was not found in your branches.');
  end if;
  return v_order;
end;
$$;

create function private.visible_customer(p_caller public.users, p_customer_id uuid)
returns public.customers
language plpgsql
stable
as $$
declare
  v_customer public.customers;
begin
  select * into v_customer
  from public.customers
  where id = p_customer_id and business_id = p_caller.business_id;

  if not found or not private.shares_branch(p_caller, v_customer.branch_ids) then
    perform private.refuse(404, 'This customer was not found in your branches.', 'customer');
  end if;
  return v_customer;
end;
$$;

alter table public.businesses enable row level security;
alter table public.branches enable row level security;
alter table public.users enable row level security;
alter table public.device_tokens enable row level security;
alter table public.customers enable row level security;
alter table public.services enable row level security;
alter table public.orders enable row level security;
alter table public.order_items enable row level security;
alter table public.payments enable row level security;
alter table public.order_notes enable row level security;
alter table public.tasks enable row level security;
alter table public.photos enable row level security;
alter table public.activity_events enable row level security;

-- No table has a write policy: every change goes through a function.

create policy "Users see their business" on public.businesses
  for select to authenticated
  using (id = (select business_id from private.caller()));

create policy "Users see their price list" on public.services
  for select to authenticated
  using (business_id = (select (private.caller()).business_id));

create policy "Users see their branches" on public.branches
  for select to authenticated
  using (id = any ((select branch_ids from private.caller())::uuid[]));

create policy "Users see themselves, and owners and managers their colleagues" on public.users
  for select to authenticated
  using (
    auth_subject = (select auth.uid())
    or (
      business_id = (select (private.caller()).business_id)
      and private.sees_user((select private.caller()), users)
    )
  );

create policy "Users see their own devices" on public.device_tokens
  for select to authenticated
  using (user_id = (select id from private.caller()));

create policy "Users see the customers of their branches" on public.customers
  for select to authenticated
  using (
    business_id = (select (private.caller()).business_id)
    and private.shares_branch((select private.caller()), branch_ids)
  );

create policy "Users see the orders of their branches" on public.orders
  for select to authenticated
  using (branch_id = any ((select branch_ids from private.caller())::uuid[]));

create policy "Users see the order items of their branches" on public.order_items
  for select to authenticated
  using (branch_id = any ((select branch_ids from private.caller())::uuid[]));

create policy "Users see the payments of their branches" on public.payments
  for select to authenticated
  using (branch_id = any ((select branch_ids from private.caller())::uuid[]));

create policy "Users see the notes of their branches" on public.order_notes
  for select to authenticated
  using (branch_id = any ((select branch_ids from private.caller())::uuid[]));

create policy "Users see the tasks of their branches" on public.tasks
  for select to authenticated
  using (branch_id = any ((select branch_ids from private.caller())::uuid[]));

create policy "Users see the photos of their branches" on public.photos
  for select to authenticated
  using (branch_id = any ((select branch_ids from private.caller())::uuid[]));

create policy "Users see the activity of their branches" on public.activity_events
  for select to authenticated
  using (branch_id = any ((select branch_ids from private.caller())::uuid[]));
