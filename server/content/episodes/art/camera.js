/* Points are `[x, y, z]` in metres: x along the track, y up, and z across it. */
import {HEIGHT, WIDTH} from './ink.js';

const FOCAL = 1150;
const NEAR = 0.5;
// The action sits a little high, as subtitles cover the foot of the picture.
export const CENTRE = [WIDTH / 2, HEIGHT * 0.54];

const radians = degrees => (degrees * Math.PI) / 180;
export const minus = (a, b) => [a[0] - b[0], a[1] - b[1], a[2] - b[2]];
export const dot = (a, b) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];

const onSheet = ([right, up, depth]) => [
  CENTRE[0] + (FOCAL * right) / depth,
  CENTRE[1] - (FOCAL * up) / depth,
  FOCAL / depth,
];

const cutAtLens = points =>
  points.flatMap((point, index) => {
    const next = points[(index + 1) % points.length];
    const kept = point[2] >= NEAR ? [point] : [];
    if (point[2] >= NEAR === next[2] >= NEAR) return kept;
    const share = (NEAR - point[2]) / (next[2] - point[2]);
    return [...kept, point.map((value, axis) => value + (next[axis] - value) * share)];
  });

/** A camera that looks at `target`: from in front at `yaw` 0 degrees, and from behind at 180. */
export const cameraOn = shot => {
  const {target, distance} = shot;
  const [yaw, pitch] = [shot.yaw, shot.pitch].map(radians);
  const {sin, cos} = Math;
  const ahead = [-cos(pitch) * cos(yaw), -sin(pitch), -cos(pitch) * sin(yaw)];
  const right = [sin(yaw), 0, -cos(yaw)];
  const up = [-sin(pitch) * cos(yaw), cos(pitch), -sin(pitch) * sin(yaw)];
  const eye = target.map((value, axis) => value - ahead[axis] * distance);
  const seen = point => {
    const ray = minus(point, eye);
    return [dot(ray, right), dot(ray, up), dot(ray, ahead)];
  };

  return {
    eye,
    horizon: CENTRE[1] - FOCAL * Math.tan(pitch),
    pan: FOCAL * yaw,
    sees: point => seen(point)[2] >= NEAR,
    /** `[x, y, pixels a metre]` on the sheet. */
    project: point => onSheet(seen(point)),
    /** A flat shape, which may reach behind the camera. */
    projectShape: points => cutAtLens(points.map(seen)).map(onSheet),
    /** The same view, for a model that stands at `origin`. */
    from: origin => cameraOn({...shot, target: minus(target, origin)}),
  };
};
