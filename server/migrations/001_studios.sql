-- Requests run as this role, which row-level security confines to one studio.
do $$ begin
  if not exists (select from pg_roles where rolname = 'studio_app') then create role studio_app nologin; end if;
exception when duplicate_object or unique_violation then null;
end $$;
do $$ begin
  set local role studio_app;
  reset role;
exception when insufficient_privilege then
  grant studio_app to current_user;
end $$;
grant usage on schema public to studio_app;

create function current_studio() returns uuid language sql stable
  return nullif(current_setting('app.studio', true), '')::uuid;

-- Forced policies bind the owner too, so it gets one of its own for sign-in, jobs and migrations.
create procedure confine_to_studio(target regclass) language plpgsql as $$ begin
  execute format('alter table %s enable row level security, force row level security', target);
  execute format('create policy own_studio on %s to studio_app using (studio_id = (select current_studio()))', target);
  execute format('create policy owner on %s to current_user using (true)', target);
  execute format('grant select, insert, update, delete on %s to studio_app', target);
end $$;

-- One row, which the request role cannot read. A restore changes the epoch, so that phones start over.
create table server_state (
  only_row boolean primary key default true check (only_row),
  token_secret text not null,
  epoch uuid not null default gen_random_uuid()
);

create table studios (
  id uuid primary key,
  studio_id uuid not null generated always as (id) stored,
  name text not null,
  timezone text not null,
  currency text not null check (length(currency) = 3),
  country text not null,
  logo_url text,
  reminder_hours_before int not null default 24,
  qr_base_url text,
  opening_hours jsonb,
  closed_days text[] not null default '{}',
  checklist text[] not null default '{"Keys","Documents","Valuables removed","Warning lights off","Floor mats"}',
  templates jsonb not null default '{}',
  certificate_retention_months int not null default 24
);
call confine_to_studio('studios');

-- Every write bumps its studio's row first. That lock puts the studio's writes in one order.
create table change_counters (
  studio_id uuid primary key references studios deferrable initially deferred,
  version bigint not null default 0
) with (fillfactor = 20);
call confine_to_studio('change_counters');

create table tombstones (
  studio_id uuid not null references studios,
  "table" text not null,
  id uuid not null,
  version bigint not null,
  primary key (studio_id, "table", id)
);
create index on tombstones (studio_id, version, id);
call confine_to_studio('tombstones');

create function stamp_version() returns trigger language plpgsql as $$ begin
  new.version := current_setting('app.version')::bigint;
  return new;
end $$;

create function keep_tombstone() returns trigger language plpgsql as $$ begin
  if tg_op = 'INSERT' or (tg_op = 'UPDATE' and new.deleted_at is null) then
    delete from tombstones where studio_id = new.studio_id and "table" = tg_table_name and id = new.id;
  else
    insert into tombstones values (old.studio_id, tg_table_name, old.id, current_setting('app.version')::bigint)
      on conflict (studio_id, "table", id) do update set version = excluded.version;
  end if;
  return null;
end $$;

-- Stamps a table's rows with the change counter, and leaves a tombstone for each one deleted or soft-deleted.
create procedure sync_to_phones(target regclass) language plpgsql as $$ begin
  execute format('alter table %s add version bigint not null, add deleted_at timestamptz', target);
  execute format('create index on %s (studio_id, version, id)', target);
  execute format('create trigger stamp before insert or update on %s for each row execute function stamp_version()', target);
  execute format('create trigger bury after delete on %s for each row execute function keep_tombstone()', target);
  execute format('create trigger hide after update of deleted_at on %s for each row
    when (old.deleted_at is distinct from new.deleted_at) execute function keep_tombstone()', target);
end $$;
call sync_to_phones('studios');

create table users (
  studio_id uuid not null default current_studio() references studios,
  id uuid not null default gen_random_uuid(),
  auth_subject text not null generated always as (id::text) stored,
  name text not null,
  email text not null constraint one_account_per_email unique,
  role text not null check (role in ('admin', 'employee')),
  active boolean not null default true,
  push_token text,
  joined_at timestamptz,
  primary key (studio_id, id)
);
call confine_to_studio('users');
call sync_to_phones('users');

create table credentials (
  studio_id uuid not null default current_studio(),
  user_id uuid not null,
  password_hash text,
  link_hash text unique,
  link_expires_at timestamptz,
  primary key (studio_id, user_id),
  foreign key (studio_id, user_id) references users on delete cascade
);
call confine_to_studio('credentials');

create table sessions (
  studio_id uuid not null default current_studio(),
  id uuid not null default gen_random_uuid(),
  user_id uuid not null,
  generation int not null default 0,
  refreshed_at timestamptz not null default now(),
  primary key (studio_id, id),
  foreign key (studio_id, user_id) references users on delete cascade
);
call confine_to_studio('sessions');

-- The answers to writes that carried an Idempotency-Key.
create table stored_answers (
  studio_id uuid not null default current_studio(),
  user_id uuid not null,
  key text not null,
  request_hash text not null,
  answer json not null,
  created_at timestamptz not null default now(),
  primary key (studio_id, user_id, key),
  foreign key (studio_id, user_id) references users on delete cascade
);
call confine_to_studio('stored_answers');

-- The first statement of every studio transaction. Jobs and public pages pass no session.
create function enter_studio(studio uuid, session uuid, writing boolean, out user_role text, out version bigint)
language plpgsql as $$
declare is_active boolean;
begin
  perform set_config('role', 'studio_app', true), set_config('app.studio', studio::text, true);
  if writing then
    update change_counters c set version = c.version + 1 where c.studio_id = studio returning c.version into version;
    perform set_config('app.version', version::text, true);
  end if;
  if session is not null then
    select u.role, u.active into user_role, is_active
      from sessions s join users u on (u.studio_id, u.id) = (s.studio_id, s.user_id) where s.id = session;
    if not found then raise sqlstate 'DS401'; elsif not is_active then raise sqlstate 'DS403'; end if;
  end if;
end $$;
