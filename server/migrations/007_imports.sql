-- Each customer and vehicle that an import made, with its stamp then. A later stamp means that it was edited since.
create table imported_records (
  studio_id uuid not null default current_studio() references studios,
  import_id uuid not null,
  record_id uuid not null,
  version bigint not null default current_setting('app.version')::bigint,
  primary key (studio_id, import_id, record_id)
);
call confine_to_studio('imported_records');
