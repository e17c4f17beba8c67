create table customers (
  studio_id uuid not null default current_studio() references studios,
  id uuid not null default gen_random_uuid(),
  name text not null,
  phone text check (phone ~ '^\+\d{8,15}$'),
  email text,
  preferred_channel text not null default 'sms' check (preferred_channel in ('email', 'sms')),
  marketing_consent boolean not null default false,
  consent_changed_at timestamptz,
  notes text,
  created_at timestamptz not null default now(),
  visits int not null default 0,
  spent numeric(16, 2) not null default 0,
  no_shows int not null default 0,
  last_visit_at timestamptz,
  last_service_ids jsonb not null default '[]',
  primary key (studio_id, id)
);
call confine_to_studio('customers');
call sync_to_phones('customers');

-- 22 URL-safe characters holding 122 random bits.
create function new_token() returns text language sql volatile
  return translate(encode(uuid_send(gen_random_uuid()), 'base64'), '+/=', '-_');

create table vehicles (
  studio_id uuid not null default current_studio(),
  id uuid not null default gen_random_uuid(),
  customer_id uuid not null,
  plate text not null,
  former_plates text[] not null default '{}',
  make text not null default '',
  model text not null default '',
  year int,
  colour text,
  vin text check (length(vin) = 17),
  notes text,
  archived boolean not null default false,
  qr_token text not null unique default new_token(),
  visits int not null default 0,
  spent numeric(16, 2) not null default 0,
  no_shows int not null default 0,
  last_visit_at timestamptz,
  last_service_ids jsonb not null default '[]',
  primary key (studio_id, id),
  foreign key (studio_id, customer_id) references customers
);
call confine_to_studio('vehicles');
call sync_to_phones('vehicles');
create unique index one_vehicle_per_plate on vehicles (studio_id, plate) where deleted_at is null;
create index on vehicles (studio_id, customer_id);
