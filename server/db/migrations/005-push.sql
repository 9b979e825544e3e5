-- The install is a keyed hash of the installId, under another key than the one that votes use.
create table push_registrations (
  install text primary key,
  token text not null
);
