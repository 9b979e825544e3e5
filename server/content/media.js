/* Episodes' files. They are kept in pieces, so that serving a range reads only what it covers. */
import {extname} from 'node:path';
import {pipeline} from 'node:stream/promises';
import {notFound, Refusal} from '../errors.js';
import {opaqueId} from './opaqueId.js';

const CHUNK_BYTES = 128 * 1024;

/**
 * Stores a file, with no role yet, and gives its name. That follows from its bytes, so phones and
 * proxies may keep it for ever, and storing it again only adds any pieces that it lacks.
 */
export const saveMedia = async (db, episodeKey, {role, extension, bytes}) => {
  const file = `${opaqueId(`${episodeKey} ${role}`, bytes)}.${extension}`;
  const media = [file, episodeKey, bytes.length];
  await db.query(`insert into media values ($1, $2, '', $3) on conflict do nothing`, media);
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    // A copy, as the embedded database's thread would be sent the whole buffer behind a view.
    const chunk = [file, start, Buffer.from(bytes.subarray(start, start + CHUNK_BYTES))];
    await db.query('insert into media_chunks values ($1, $2, $3) on conflict do nothing', chunk);
  }
  return file;
};

async function* readRange(query, file, {start, end}, onSent) {
  for (let next = start; next <= end;) {
    const [chunk] = await query(
      `select substring(data from $2 - start + 1 for $3) as bytes from media_chunks
       where file = $1 and start = (select max(start) from media_chunks where file = $1 and start <= $2)`,
      [file, next, end - next + 1],
    );
    if (!chunk) throw notFound('such file any more');
    next += chunk.bytes.length;
    // Runs once the piece is written, even if the client then takes no more.
    setImmediate(onSent, chunk.bytes.length);
    yield chunk.bytes;
  }
}

const UNSATISFIABLE = -1;

/** The one range of bytes asked for. Any other request gets the whole file, as HTTP allows. */
const rangeAsked = (request, response, size) => {
  const ranges = request.range(size, {combine: true});
  if (ranges === UNSATISFIABLE) {
    response.set('Content-Range', `bytes */${size}`);
    throw new Refusal('The range lies outside the file', {code: 'bad_range', status: 416});
  }
  return ranges?.type === 'bytes' && ranges.length === 1 ? ranges[0] : null;
};

export const serveMedia = async ({db, params: {file}, request, response, caller}) => {
  const query = (sql, params) => caller.inTurn(() => db.query(sql, params));
  const [media] = await query('select size from media where file = $1', [file]);
  if (!media) throw notFound('such file');
  const range = rangeAsked(request, response, media.size);
  const {start, end} = range ?? {start: 0, end: media.size - 1};

  response.type(extname(file)).set({
    'Accept-Ranges': 'bytes',
    'Cache-Control': 'public, max-age=31536000, immutable',
    'Content-Length': end - start + 1,
    ETag: `"${file}"`,
  });
  if (range) response.status(206).set('Content-Range', `bytes ${start}-${end}/${media.size}`);
  if (request.method === 'HEAD') return void response.end();
  const chunks = readRange(query, file, {start, end}, caller.noteSent);
  await pipeline(chunks, response).catch(error => {
    // Players hang up whenever they seek or have enough.
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  });
};
