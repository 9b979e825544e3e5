/* Works out the moments and lap log of every stored timeline, from what is stored of it. */
import {decodeFrame} from '../../../core/frameCodec.js';
import {createMomentFinder} from '../../../core/momentFinder/index.js';

export const apply = async tx => {
  for (const {id, sessionId, header} of await tx.query(
    'select id, session_id, header from timelines',
  )) {
    const finder = createMomentFinder(header.type);
    const frames = await tx.query('select data from frames where timeline_id = $1 order by t', [
      id,
    ]);
    for (const {data} of frames) finder.addFrame(decodeFrame(data));
    const cars = await tx.query(
      'select number, laps, stints, pit_stops from car_records where session_id = $1',
      [sessionId],
    );
    await tx.query(
      `update timelines set header = header || $2::jsonb, revision = nextval('timeline_revisions')
       where id = $1`,
      [
        id,
        JSON.stringify({
          moments: finder.moments(header, cars),
          lapLog: finder.lapLog(header, cars),
        }),
      ],
    );
  }
};
