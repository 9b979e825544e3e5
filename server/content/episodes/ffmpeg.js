import {execFile} from 'node:child_process';
import {mkdtemp, readFile, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {pipeline} from 'node:stream/promises';
import {promisify} from 'node:util';
import {Refusal} from '../../errors.js';
import {LIMITS} from '../../limits.js';

const POSTER_WIDTH = 960;
const RATE_WINDOW_S = 4;
const execute = promisify(execFile);

/** Runs ffmpeg or ffprobe with `input` on its standard input, and gives its output. */
const run = async (program, args, {input = [], failure}) => {
  const options = {encoding: 'buffer', maxBuffer: LIMITS.posterBytes};
  const running = execute(program, ['-v', 'error', ...args], options);
  // If the program fails, so does writing to it, and its own message says more.
  const [ran, fed] = await Promise.allSettled([running, pipeline(input, running.child.stdin)]);
  const cause = ran.reason;
  if (cause?.code === 'ENOENT') {
    throw new Refusal(
      `${program} is not installed; get it with "apt install ffmpeg", "brew install ffmpeg" or from ffmpeg.org`,
    );
  }
  if (cause) {
    throw new Refusal(`${failure}: ${String(cause.stderr).trim().split('\n').at(-1)}`, {cause});
  }
  if (fed.reason) throw fed.reason;
  return ran.value.stdout;
};

// Naming the format and protocol keeps ffmpeg from following a playlist or an address.
const localMp4 = path => ['-protocol_whitelist', 'file', '-f', 'mp4', '-i', `file:${path}`];

/** `{durationS, picture, sound}` of an MP4 file, such as "h264 yuv420p" and "aac", or null for none. */
export const probeVideo = async path => {
  const entries = 'format=duration:stream=codec_type,codec_name,pix_fmt';
  const args = [...localMp4(path), '-show_entries', entries];
  const output = await run('ffprobe', [...args, '-of', 'json'], {
    failure: `${path} is not an MP4 video`,
  });
  const {format, streams} = JSON.parse(output);
  const [video, audio] = ['video', 'audio'].map(type =>
    streams.find(stream => stream.codec_type === type),
  );
  return {
    durationS: Number(format.duration),
    picture: video ? `${video.codec_name} ${video.pix_fmt}` : null,
    sound: audio?.codec_name ?? null,
  };
};

/** A JPEG of a video's picture at one moment. */
export const grabFrame = (path, atS) => {
  const jpeg = ['-frames:v', '1', '-vf', `scale=${POSTER_WIDTH}:-2`, '-q:v', '4', '-f', 'mjpeg'];
  return run('ffmpeg', ['-ss', String(atS), ...localMp4(path), ...jpeg, '-'], {
    failure: `Cannot take a poster from ${path}`,
  });
};

/** The bytes of an H.264 MP4 made of RGBA frames. `crf` is x264's quality: higher is smaller. */
export const encodeVideo = async (frames, {width, height, fps, crf, preset, mostKbps}) => {
  const folder = await mkdtemp(join(tmpdir(), 'f1c-episode-'));
  const path = join(folder, 'episode.mp4');
  const args = [
    ['-f', 'rawvideo', '-pix_fmt', 'rgba', '-s', `${width}x${height}`, '-r', fps, '-i', '-'],
    // Untagged video is given other colours by each player, and these are the teams' colours.
    ['-vf', 'scale=out_color_matrix=bt709', '-colorspace', 'bt709', '-pix_fmt', 'yuv420p'],
    ['-c:v', 'libx264', '-preset', preset, '-tune', 'animation', '-crf', crf],
    ['-maxrate', `${mostKbps}k`, '-bufsize', `${mostKbps * RATE_WINDOW_S}k`],
    ['-movflags', '+faststart', path],
  ];
  try {
    await run('ffmpeg', args.flat().map(String), {
      input: frames,
      failure: 'ffmpeg could not encode',
    });
    return await readFile(path);
  } finally {
    await rm(folder, {recursive: true, force: true});
  }
};
