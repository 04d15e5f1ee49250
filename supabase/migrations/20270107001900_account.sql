-- What users do to their own account: profile, first password and push tokens.

create table private.temporary_passwords (
  user_id uuid primary key references public.users on delete cascade,
  hash_digest bytea
);

create function private.password_digest(p_auth_subject uuid)
returns bytea
language plpgsql
stable
as $$
begin
  return (
    select sha256(convert_to(encrypted_password, 'UTF8')) from auth.users where id = p_auth_subject
  );
end;
$$;

create function private.remember_temporary_password()
returns trigger
language plpgsql
security definer
set search_path = ''
as $$
begin
  insert into private.temporary_passwords (user_id, hash_digest)
  values (new.id, private.password_digest(new.auth_subject))
  on conflict (user_id) do update set hash_digest = excluded.hash_digest;
  return null;
end;
$$;

create trigger remember_temporary_password
  after insert or update of must_change_password on public.users
  for each row when (new.must_change_password)
  execute function private.remember_temporary_password();

-- Clears the flag only if the password really is no longer the temporary one.
create function public.finish_password_change()
returns json
language plpgsql
security definer
set search_path = ''
as $$
declare
  v_user public.users;
  v_temporary bytea;
begin
  update public.users
  set must_change_password = false
  where auth_subject = (select auth.uid()) and active and must_change_password
  returning * into v_user;

  if found then
    delete from private.temporary_passwords
    where user_id = v_user.id
    returning hash_digest into v_temporary;

    perform private.require(
      v_temporary <> private.password_digest(v_user.auth_subject),
      'Choose a password that is different from the temporary one.',
      'password'
    );
  end if;

  perform private.require_caller();
  return public.get_profile();
end;
$$;

-- All that the app needs before its first screen. Someone without access gets only their own
-- users row, if they have one, so the app can say why.
create function public.get_profile()
returns json
language plpgsql
stable
security definer
set search_path = ''
as $$
declare
  v_caller public.users := private.caller();
begin
  return json_build_object(
    'now', clock_timestamp(),
    'user', (select u from public.users u where u.auth_subject = (select auth.uid())),
    'business', (select b from public.businesses b where b.id = v_caller.business_id),
    'branches', array(
      select b from public.branches b where b.id = any (v_caller.branch_ids) order by lower(b.name)
    ),
    'services', array(
      select s
      from public.services s
      where s.business_id = v_caller.business_id
      order by lower(s.name)
    )
  );
end;
$$;

create function public.update_profile(p_user jsonb)
returns json
language plpgsql
security definer
set search_path = ''
as $$
declare
  v_caller public.users := private.require_caller();
  v_new public.users := private.read_input(v_caller, jsonb_strip_nulls(p_user));
begin
  v_new.name := private.required_text(v_new.name, 80, 'name', 'name');

  update public.users
  set name = v_new.name, push_enabled = v_new.push_enabled
  where id = v_caller.id;

  return public.get_profile();
end;
$$;

-- A token belongs to whoever last signed in on that phone.
create function public.register_device(p_token text, p_platform text)
returns void
language plpgsql
security definer
set search_path = ''
as $$
declare
  v_caller public.users := private.require_caller();
  v_token text := private.required_text(p_token, 2000, 'device token', 'token');
begin
  perform private.require(p_platform in ('ios', 'android'), 'The platform is ios or android.');

  insert into public.device_tokens (token, user_id, platform)
  values (v_token, v_caller.id, p_platform::public.device_platform)
  on conflict (token) do update
  set user_id = excluded.user_id, platform = excluded.platform, updated_at = now();
end;
$$;

create function public.unregister_device(p_token text)
returns void
language plpgsql
security definer
set search_path = ''
as $$
declare
  v_caller public.users := private.require_caller();
begin
  delete from public.device_tokens where token = p_token and user_id = v_caller.id;
end;
$$;
