-- Creating and editing orders.

create function private.store_lines(p_order public.orders, p_lines public.order_items[])
returns void
language plpgsql
as $$
begin
  delete from public.order_items where order_id = p_order.id;

  insert into public.order_items (
    business_id, branch_id, order_id, booked_at,
    position, service_id, name, unit, quantity, unit_price, line_total
  )
  select
    p_order.business_id, p_order.branch_id, p_order.id, p_order.created_at,
    l.ordinality, l.service_id, l.name, l.unit, trim_scale(l.quantity), l.unit_price, l.line_total
  from unnest(p_lines) with ordinality l;
end;
$$;

-- An inline customer takes the order's id, so a corrected retry mends that same row.
create function private.customer_for_order(
  p_caller public.users,
  p_order public.orders,
  p_new_customer jsonb
)
returns uuid
language plpgsql
as $$
declare
  v_customer public.customers;
begin
  if jsonb_typeof(p_new_customer) = 'object' then
    v_customer := private.checked_customer(private.read_input(v_customer, p_new_customer));

    insert into public.customers (id, business_id, name, phone)
    values (p_order.id, p_caller.business_id, v_customer.name, v_customer.phone)
    on conflict (id, business_id) do update set name = excluded.name, phone = excluded.phone;

    return p_order.id;
  end if;

  perform private.require(p_order.customer_id is not null, 'Choose a customer.', 'customer');
  perform 1
  from public.customers
  where id = p_order.customer_id and business_id = p_caller.business_id
  for no key update;

  v_customer := private.visible_customer(p_caller, p_order.customer_id);
  perform private.require(
    not v_customer.archived, 'This customer is archived. Restore them first.', 'customer'
  );
  return v_customer.id;
end;
$$;

-- The customer now belongs to this branch, and the order's addresses are offered next time.
create function private.remember_visit(p_order public.orders)
returns void
language plpgsql
as $$
begin
  update public.customers c
  set
    branch_ids = array_remove(c.branch_ids, p_order.branch_id) || p_order.branch_id,
    addresses = c.addresses || array(
      select distinct on (private.fold(address)) address
      from unnest(array[p_order.pickup_address, p_order.delivery_address]) address
      where address is not null
        and private.fold(address) not in (select private.fold(unnest(c.addresses)))
      limit greatest(private.address_limit() - cardinality(c.addresses), 0)
    )
  where c.id = p_order.customer_id;
end;
$$;

create function private.order_number(p_prefix text, p_count bigint)
returns text
language sql
stable
return p_prefix || '-' || to_char(p_count, 'FM999999000000');

create function private.take_order_number(p_branch_id uuid)
returns text
language plpgsql
as $$
declare
  v_count bigint;
  v_branch public.branches;
begin
  update private.branch_counters
  set last_order_number = last_order_number + 1
  where branch_id = p_branch_id
  returning last_order_number into v_count;

  -- Read under the counter's lock, which save_branch takes too.
  select * into v_branch from public.branches where id = p_branch_id;
  perform private.require(v_branch.active, 'This branch is no longer active.', 'branch_id');
  return private.order_number(v_branch.prefix, v_count);
end;
$$;

-- p_order holds the order's columns, `items`, and `new_customer` in place of a customer_id.
create function public.create_order(p_change_id uuid, p_order jsonb)
returns jsonb
language plpgsql
security definer
set search_path = ''
as $$
declare
  v_caller public.users := private.require_caller();
  v_new public.orders := private.read_input(null::public.orders, p_order);
  v_first_id uuid;
  v_lines public.order_items[];
begin
  perform private.branch_scope(v_caller, v_new.branch_id);

  v_new.id := gen_random_uuid();
  v_first_id := private.claim_change(v_caller, p_change_id, 'create_order', v_new.id);
  if v_first_id is not null then
    return private.order_json(v_caller, v_first_id);
  end if;

  perform private.require(v_new.branch_id is not null, 'Choose a branch.', 'branch_id');
  v_new.created_at := clock_timestamp();
  v_lines := private.priced_lines(v_caller, v_new.id, p_order -> 'items');
  v_new := private.with_totals(v_caller, private.checked_details(v_new), v_lines, 0);
  v_new.status := (private.status_path(v_new))[1];
  v_new.customer_id := private.customer_for_order(v_caller, v_new, p_order -> 'new_customer');
  v_new.number := private.take_order_number(v_new.branch_id);

  insert into public.orders (
    id, business_id, branch_id, number, customer_id, type, status,
    pickup_address, pickup_window_start, pickup_window_end, delivery_address, due_at,
    subtotal, discount, total, tag_code, notes,
    created_by, created_at, status_history, status_times
  )
  values (
    v_new.id, v_caller.business_id, v_new.branch_id, v_new.number, v_new.customer_id,
    v_new.type, v_new.status,
    v_new.pickup_address, v_new.pickup_window_start, v_new.pickup_window_end,
    v_new.delivery_address, v_new.due_at,
    v_new.subtotal, v_new.discount, v_new.total, v_new.tag_code, v_new.notes,
    v_caller.id, v_new.created_at, array[v_new.status], array[v_new.created_at]
  )
  returning * into v_new;

  perform private.store_lines(v_new, v_lines);
  perform private.remember_visit(v_new);
  perform private.log_event(
    v_caller, v_new, 'order_created', 'created ' || v_new.number, v_new.created_at, v_new.status
  );
  return private.order_json(v_caller, v_new.id);
end;
$$;

-- Someone who never saw the reply to Save may change the customer or type before saving again.
-- That is allowed only to them, and only while nothing else has happened to the order, and
-- its inline customer has no other.
create function private.correct_intake(
  p_caller public.users,
  p_old public.orders,
  p_new public.orders,
  p_new_customer jsonb
)
returns void
language plpgsql
as $$
declare
  v_status public.order_status := (private.status_path(p_new))[1];
begin
  perform private.require(
    p_old.created_by = p_caller.id
      and p_old.revision = 1
      and not exists (select from public.orders where customer_id = p_old.id and id <> p_old.id),
    'The customer and type of this order can no longer be changed.'
  );
  p_new.customer_id := private.customer_for_order(p_caller, p_new, p_new_customer);

  update public.orders
  set
    customer_id = p_new.customer_id,
    type = p_new.type,
    status = v_status,
    status_history = array[v_status]
  where id = p_old.id;

  update public.activity_events set status = v_status where order_id = p_old.id;
end;
$$;

create function public.edit_order(
  p_change_id uuid,
  p_order_id uuid,
  p_edit_version integer,
  p_order jsonb
)
returns jsonb
language plpgsql
security definer
set search_path = ''
as $$
declare
  v_caller public.users := private.require_caller();
  v_old public.orders := private.begin_order_change(v_caller, p_change_id, 'edit', p_order_id);
  v_new public.orders;
  v_lines public.order_items[];
begin
  if v_old.id is null then
    return private.order_json(v_caller, p_order_id);
  elsif v_old.edit_version is distinct from p_edit_version then
    perform private.refuse_as_stale();
  end if;
  perform private.require(
    private.is_open(v_old.status), format('A %s order cannot be edited.', v_old.status)
  );

  v_new := private.checked_details(private.read_input(v_old, p_order - 'id' - 'created_at'));
  v_lines := private.priced_lines(v_caller, p_order_id, p_order -> 'items');
  v_new := private.with_totals(v_caller, v_new, v_lines, v_old.discount);

  perform private.require(
    not v_old.paid or v_new.total = v_old.total,
    'This order is paid. Its payment must be undone before the total can change.',
    'items'
  );
  perform private.require(
    v_old.status <> 'out_for_delivery' or v_new.delivery_address is not null,
    'An order that is out for delivery needs its address.',
    'delivery_address'
  );

  if (v_new.customer_id, v_new.type) is distinct from (v_old.customer_id, v_old.type)
    or not (select to_jsonb(c) from public.customers c where c.id = v_old.customer_id)
      @> nullif(p_order -> 'new_customer', 'null')
  then
    perform private.correct_intake(v_caller, v_old, v_new, p_order -> 'new_customer');
  end if;

  update public.orders
  set
    edit_version = edit_version + 1,
    pickup_address = v_new.pickup_address,
    pickup_window_start = v_new.pickup_window_start,
    pickup_window_end = v_new.pickup_window_end,
    delivery_address = v_new.delivery_address,
    due_at = v_new.due_at,
    subtotal = v_new.subtotal,
    discount = v_new.discount,
    total = v_new.total,
    tag_code = v_new.tag_code,
    notes = v_new.notes
  where id = p_order_id
  returning * into v_new;

  perform private.store_lines(v_new, v_lines);
  perform private.remember_visit(v_new);
  perform private.log_event(v_caller, v_new, 'order_edited', format(
    case
      when v_new.total = v_old.total then 'edited %s, total still %s'
      else 'edited %s, total %s to %s'
    end,
    v_new.number,
    private.money_text(v_old.business_id, v_old.total),
    private.money_text(v_old.business_id, v_new.total)
  ));
  return private.order_json(v_caller, p_order_id);
end;
$$;
