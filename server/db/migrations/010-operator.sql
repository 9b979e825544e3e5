-- Null for a recording that only a follower wrote. Of the finished ones so far that is not known,
-- and taking them as imported keeps a follower from replacing them with no more.
alter table recordings add column imported_at timestamptz;
update recordings set imported_at = now() where final;

-- On the operator's classification: what F1DB's said when the operator last overruled it.
alter table classifications add column overruled json;

-- The operator's outline, which a layout may have before any dataset lists it.
alter table layouts add column own_track json, alter column track drop not null;
