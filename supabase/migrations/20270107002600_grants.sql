-- Deny everything, then grant each thing by name. Later tables and functions start denied too.

revoke all on all tables in schema public, private from public, anon, authenticated;
revoke all on all sequences in schema public from public, anon, authenticated;
revoke all on all functions in schema public, private from public, anon, authenticated;

alter default privileges revoke execute on functions from public;
alter default privileges in schema public revoke all on tables from anon, authenticated;
alter default privileges in schema public revoke all on sequences from anon, authenticated;
alter default privileges in schema public revoke all on functions from anon, authenticated;

grant select on
  public.businesses, public.branches, public.users, public.device_tokens, public.customers,
  public.services, public.orders, public.order_items, public.payments, public.order_notes,
  public.tasks, public.photos, public.activity_events
to authenticated;

-- Policies run these as the signed-in user. The schema itself stays closed to them.
grant execute on function
  private.caller, private.sees_user, private.shares_branch, private.order_of_photo
to authenticated;

grant execute on function
  public.get_profile, public.update_profile, public.finish_password_change,
  public.register_device, public.unregister_device,
  public.get_order, public.list_orders, public.create_order, public.edit_order, public.move_order,
  public.mark_order_paid, public.undo_payment, public.add_order_note, public.attach_photo,
  public.list_my_tasks, public.assign_task, public.move_task,
  public.get_customer, public.list_customers, public.save_customer, public.delete_customer,
  public.list_users, public.prepare_invite, public.update_user, public.prepare_user_deletion,
  public.save_branch, public.save_service, public.set_task_photo_rule,
  public.poll_changes, public.get_dashboard
to authenticated;

grant select, insert, update, delete on all tables in schema public to service_role;
grant execute on function public.next_erased_files to service_role;

-- Indexes and generated columns run these as whoever writes the row.
grant execute on function private.fold, private.seconds_by_status to service_role;
