-- Deleting a customer erases what identifies them. Their orders keep their totals.

-- Only the Storage API can remove a file, so paths wait here until it has.
create table private.erased_files (path text primary key);

create function public.delete_customer(p_customer_id uuid)
returns jsonb
language plpgsql
security definer
set search_path = ''
as $$
declare
  v_caller public.users := private.require_caller('manager');
  v_customer public.customers := private.visible_customer(v_caller, p_customer_id);
  v_order_ids uuid[];
begin
  perform 1 from public.orders where customer_id = p_customer_id order by id for no key update;
  perform 1 from public.customers where id = p_customer_id for update;
  v_customer := private.visible_customer(v_caller, p_customer_id);
  v_order_ids := array(select id from public.orders where customer_id = p_customer_id);

  perform private.require(
    not exists (select from public.orders where id = any (v_order_ids) and private.is_open(status)),
    'This customer has an open order, so they cannot be deleted. You can archive them instead.'
  );
  if not v_customer.branch_ids <@ v_caller.branch_ids then
    perform private.refuse(
      403, 'Another branch also serves this customer, so only an owner can delete them.'
    );
  end if;

  -- A range, so that Storage's index on the name finds each order's folder.
  insert into private.erased_files (path)
  select file.name
  from unnest(v_order_ids) order_id
  cross join concat(v_caller.business_id, '/', order_id, '/') folder
  join storage.objects file
    on file.bucket_id = 'photos' and file.name collate "C" between folder and folder || '~'
  on conflict do nothing;

  delete from public.photos where order_id = any (v_order_ids);
  delete from public.order_notes where order_id = any (v_order_ids);
  update public.tasks set photo_ids = '{}' where order_id = any (v_order_ids);

  update public.orders
  set
    customer_id = null,
    pickup_address = null,
    delivery_address = null,
    tag_code = null,
    notes = null,
    cancel_reason = null,
    revision = revision + 1
  where id = any (v_order_ids);

  delete from public.customers where id = p_customer_id;
  perform private.raise_revisions(v_customer.branch_ids);
  return jsonb_build_object('id', p_customer_id);
end;
$$;

-- For the service key. Storage removes at most 1,000 files a call.
create function public.next_erased_files()
returns jsonb
language plpgsql
security definer
set search_path = ''
as $$
begin
  delete from private.erased_files erased
  where not exists (
    select from storage.objects where bucket_id = 'photos' and name = erased.path
  );
  return jsonb_build_object('paths', array(select path from private.erased_files limit 1000));
end;
$$;
