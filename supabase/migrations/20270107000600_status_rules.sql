-- Which moves exist. The same answers police a request and travel with each order, so a phone
-- can take several steps offline with no state machine of its own.

create function private.status_path(p_order public.orders)
returns public.order_status[]
language sql
immutable
return array_remove(
  array[
    case when (p_order).type = 'pickup' then 'pickup_scheduled'::public.order_status end,
    'received',
    'in_process',
    'ready',
    case
      when (p_order).delivery_address is not null then 'out_for_delivery'::public.order_status
    end,
    'delivered'
  ],
  null
);

-- Where this role may take the order from p_status: {next, back, cancel}, each a status or null.
create function private.moves_from(
  p_order public.orders,
  p_status public.order_status,
  p_role public.user_role
)
returns jsonb
language plpgsql
stable
as $$
declare
  v_path public.order_status[] := private.status_path(p_order);
  v_step integer := array_position(v_path, p_status);
  v_manages boolean := p_role <> 'staff';
begin
  return jsonb_build_object(
    'next', v_path[v_step + 1],
    'back', case when v_manages and p_order.customer_id is not null then v_path[v_step - 1] end,
    'cancel', case
      when private.is_open(p_status) and (v_manages or not p_order.paid) then 'cancelled'
    end
  );
end;
$$;

-- The order's status after a task takes p_step, or null if the step has to wait.
create function private.status_after_task(
  p_kind public.task_kind,
  p_step public.task_status,
  p_status public.order_status,
  p_path public.order_status[]
)
returns public.order_status
language sql
immutable
return case
  when p_kind = 'pickup' and p_step = 'done' and p_status = 'pickup_scheduled' then 'received'
  when p_kind <> 'delivery' or p_step = 'cancelled' then p_status
  when p_status < 'ready' then null
  when p_step = 'done' then 'delivered'
  when p_status = 'ready' and 'out_for_delivery' = any (p_path) then 'out_for_delivery'
  else p_status
end;

-- For each status of the order, its status after Start and after Done.
create function private.task_steps(p_kind public.task_kind, p_path public.order_status[])
returns json
language plpgsql
stable
as $$
begin
  return (
    select json_object_agg(status, json_build_object(
      'in_progress', private.status_after_task(p_kind, 'in_progress', status, p_path),
      'done', private.status_after_task(p_kind, 'done', status, p_path)
    ))
    from unnest(p_path) status
  );
end;
$$;

-- Such a task cannot be finished while the business requires task photos.
create function private.lacks_proof(p_task public.tasks)
returns boolean
language sql
immutable
return (p_task).kind in ('pickup', 'delivery') and (p_task).photo_ids = '{}';
