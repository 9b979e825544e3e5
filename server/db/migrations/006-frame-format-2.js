/* Writes every stored frame again, in the format that can grow. */
import {encodeFrame} from '../../../core/frameCodec.js';
import {sliceParams} from '../rows.js';
import {decodeFormat1} from '../upgrades/frameFormat1.js';

export const apply = async tx => {
  for (const {id} of await tx.query('select id from timelines')) {
    const old = await tx.query('delete from frames where timeline_id = $1 returning t, data', [id]);
    const frames = old.map(({t, data}) => ({t, bytes: encodeFrame(decodeFormat1(data))}));
    await tx.query(
      `insert into frames
       select $1, t, substring($2::bytea from start for length)
       from json_to_recordset($3::json) as slice (t bigint, start int, length int)`,
      [id, ...sliceParams(frames)],
    );
  }
};
