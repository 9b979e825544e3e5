/*
 * A lap's telemetry as stored: a version, then five varints for each sample. They are the changes
 * in distance (decimetres), time and speed, the throttle, and the gear with the brake as its lowest bit.
 */
import Pbf from 'pbf';

const VERSION = 1;

export const encodeTelemetry = samples => {
  const pbf = new Pbf();
  pbf.writeVarint(VERSION);
  const writeChange = (from, to) => pbf.writeSVarint(Math.round(to) - Math.round(from));
  let before = {distanceM: 0, timeMs: 0, speedKph: 0};
  for (const sample of samples) {
    writeChange(before.distanceM * 10, sample.distanceM * 10);
    writeChange(before.timeMs, sample.timeMs);
    writeChange(before.speedKph, sample.speedKph);
    pbf.writeVarint(Math.round(sample.throttle));
    pbf.writeVarint(Math.round(sample.gear) * 2 + Number(sample.brake));
    before = sample;
  }
  return pbf.finish().slice();
};

/** The TelemetrySample[] that `encodeTelemetry` stored. */
export const decodeTelemetry = bytes => {
  const pbf = new Pbf(bytes);
  const version = pbf.readVarint();
  if (version !== VERSION) throw new Error(`Telemetry format ${version} needs a newer release`);
  const samples = [];
  let [decimetres, timeMs, speedKph] = [0, 0, 0];
  while (pbf.pos < pbf.length) {
    decimetres += pbf.readSVarint();
    timeMs += pbf.readSVarint();
    speedKph += pbf.readSVarint();
    const throttle = pbf.readVarint();
    const gearAndBrake = pbf.readVarint();
    samples.push({
      distanceM: decimetres / 10,
      timeMs,
      speedKph,
      throttle,
      brake: gearAndBrake % 2 === 1,
      gear: Math.floor(gearAndBrake / 2),
    });
  }
  return samples;
};
