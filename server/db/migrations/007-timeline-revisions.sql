-- One rising series for all timelines. A timeline that begins again under the same id then has
-- higher revisions than any that a phone holds of the old one.
create sequence timeline_revisions as integer;
select setval('timeline_revisions', coalesce(max(revision), 0) + 1) from timelines;
