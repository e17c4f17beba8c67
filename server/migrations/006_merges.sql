-- Where each merged customer went, so that edits still on their way reach the kept record.
create table customer_merges (
  studio_id uuid not null default current_studio(),
  id uuid not null,
  kept_id uuid not null,
  primary key (studio_id, id),
  foreign key (studio_id, kept_id) references customers on delete cascade
);
create index on customer_merges (studio_id, kept_id);
call confine_to_studio('customer_merges');
