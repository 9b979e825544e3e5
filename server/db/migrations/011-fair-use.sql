alter table polls add voided boolean not null default false;

-- A source is 16 bits of a keyed hash of the address, too few to name one. No vote refers to it.
create table vote_sources (
  event_id text not null references polls on update cascade on delete cascade,
  source integer not null,
  votes integer not null,
  primary key (event_id, source)
);

alter table push_registrations add renewed_on date not null default current_date;
