-- Apart from the studio's row, so that the picture is not read with every request or synced to phones.
create table studio_logos (
  studio_id uuid primary key default current_studio() references studios,
  token text not null unique,
  png bytea not null
);
call confine_to_studio('studio_logos');
