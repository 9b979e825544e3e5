import {z} from 'zod';
import {isCurrentFrame} from '../../core/frameCodec.js';
import {Airing} from '../../core/schemas/live.js';
import {parseOrRefuse} from '../errors.js';
import {LIMITS} from '../limits.js';
import {FollowerReport} from './followers.js';

export const FrameBytes = z
  .instanceof(Uint8Array)
  .refine(bytes => bytes.length <= LIMITS.frameBytes, 'Too large')
  .refine(isCurrentFrame, 'In another format: run the same release of f1c as the backend');

const AirInput = Airing.extend({frame: FrameBytes});

export const liveOperations = {
  /** Sends one encoded frame to phones. It waits for no table, so an import cannot hold it up. */
  'live.air': ({onAir}, input) => {
    const {frame, ...airing} = parseOrRefuse(AirInput, input);
    return onAir.air(airing, frame);
  },
  /** Does nothing, so that a command can learn whether the backend is there and takes its token. */
  'live.check': () => null,
  'feed.report': ({followers}, input) => followers.hear(parseOrRefuse(FollowerReport, input)),
  'feed.pause': ({onAir}) => onAir.setPaused(true),
  'feed.resume': ({onAir}) => onAir.setPaused(false),
};
