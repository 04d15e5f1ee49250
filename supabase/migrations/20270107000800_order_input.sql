-- Checking and pricing what the order form sends, for a new order and an edit alike.

create function private.checked_details(p_order public.orders)
returns public.orders
language plpgsql
stable
as $$
begin
  perform private.require(p_order.type is not null, 'Choose walk-in or pickup.', 'type');
  perform private.require(private.is_real_time(p_order.due_at), 'Choose a due time.', 'due_at');
  perform private.require(
    p_order.due_at > p_order.created_at,
    'The due time must be after the order was created.',
    'due_at'
  );

  if p_order.type = 'pickup' then
    p_order.pickup_address :=
      private.required_text(p_order.pickup_address, 300, 'pickup address', 'pickup_address');
    perform private.require(
      private.is_real_time(p_order.pickup_window_start)
        and p_order.pickup_window_start < p_order.pickup_window_end
        and private.is_real_time(p_order.pickup_window_end),
      'The pickup window must start before it ends.',
      'pickup_window_end'
    );
  else
    p_order.pickup_address := null;
    p_order.pickup_window_start := null;
    p_order.pickup_window_end := null;
  end if;

  p_order.delivery_address :=
    private.optional_text(p_order.delivery_address, 300, 'delivery address', 'delivery_address');
  p_order.tag_code := private.optional_text(p_order.tag_code, 40, 'tag code', 'tag_code');
  p_order.notes := private.optional_text(p_order.notes, 2000, 'notes', 'notes');
  p_order.discount := private.checked_amount(coalesce(p_order.discount, 0), 'discount');
  return p_order;
end;
$$;

create function private.check_quantity(p_unit public.service_unit, p_quantity numeric)
returns void
language plpgsql
stable
as $$
begin
  if p_unit = 'kg' then
    perform private.require(
      p_quantity between 0.1 and 100 and min_scale(p_quantity) <= 1,
      'Enter a weight from 0.1 to 100 kg, with one decimal at most.',
      'items'
    );
  else
    perform private.require(
      p_quantity between 1 and 500 and min_scale(p_quantity) = 0,
      'Enter a whole number from 1 to 500.',
      'items'
    );
  end if;
end;
$$;

-- A service already on the order keeps the name, unit and price that it was sold at.
create function private.priced_line(p_caller public.users, p_order_id uuid, p_input jsonb)
returns public.order_items
language plpgsql
stable
as $$
declare
  v_line public.order_items := private.read_input(null::public.order_items, p_input);
  v_price bigint;
begin
  select name, unit, unit_price into v_line.name, v_line.unit, v_price
  from public.order_items
  where order_id = p_order_id and service_id = v_line.service_id
  order by id = v_line.id desc, position
  limit 1;

  if not found then
    select name, unit, price into v_line.name, v_line.unit, v_price
    from public.services
    where id = v_line.service_id and business_id = p_caller.business_id and active;

    perform private.require(found, 'A service is no longer on the price list.', 'items');
  end if;

  if p_caller.role = 'staff' and v_line.unit_price <> v_price then
    perform private.refuse(403, 'Only an owner or manager can change a price.', 'items');
  end if;

  perform private.check_quantity(v_line.unit, v_line.quantity);
  v_line.unit_price := private.checked_amount(coalesce(v_line.unit_price, v_price), 'items');
  v_line.line_total := private.checked_amount(round(v_line.quantity * v_line.unit_price), 'items');
  return v_line;
end;
$$;

create function private.priced_lines(p_caller public.users, p_order_id uuid, p_items jsonb)
returns public.order_items[]
language plpgsql
stable
as $$
begin
  perform private.require(
    jsonb_typeof(p_items) = 'array' and p_items <> '[]', 'Add at least one item.', 'items'
  );
  perform private.require(
    jsonb_array_length(p_items) <= 100, 'An order holds at most 100 lines.', 'items'
  );

  return array(
    select private.priced_line(p_caller, p_order_id, item)
    from jsonb_array_elements(p_items) item
  );
end;
$$;

create function private.with_totals(
  p_caller public.users,
  p_order public.orders,
  p_lines public.order_items[],
  p_old_discount bigint
)
returns public.orders
language plpgsql
stable
as $$
begin
  if p_caller.role = 'staff' and p_order.discount <> p_old_discount then
    perform private.refuse(403, 'Only an owner or manager can set a discount.', 'discount');
  end if;

  p_order.subtotal :=
    private.checked_amount((select sum(line_total) from unnest(p_lines)), 'items');
  perform private.require(
    p_order.discount <= p_order.subtotal, 'The discount cannot exceed the subtotal.', 'discount'
  );
  p_order.total := p_order.subtotal - p_order.discount;
  return p_order;
end;
$$;
