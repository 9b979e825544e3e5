import {Circle, Path} from 'react-native-svg';
import {pointAt, svgPathOf, toScreen} from '../../../../../core/track';
import {useCircuit} from '../../../hooks/useCircuit';
import {colours} from '../../../theme';
import {useScrubbedX} from '../../charts/ScrubProvider';
import {TrackOutline} from '../../TrackOutline';
import {useSessionScope} from '../SessionScope';

const STEP_SHARE = 0.004;

/**
 * The session's circuit, and whether places on a lap can be shown on it. F1DB's drawings begin
 * anywhere on the lap, so a mark on one would point at the wrong corner.
 */
export const useLapCircuit = () => {
  const {data: circuit} = useCircuit(useSessionScope().event);
  return {circuit, isPlaced: Boolean(circuit) && circuit.source !== 'f1db'};
};

const pathOf = (circuit, fit, {from, to}) => {
  const steps = Math.ceil((to - from) / STEP_SHARE);
  const shares = Array.from({length: steps + 1}, (_, step) => from + ((to - from) * step) / steps);
  return svgPathOf(
    shares.map(share => pointAt(circuit, share)),
    fit,
  );
};

/**
 * The circuit, with a dot at the distance under the finger or else on the timing line. `strokes`
 * paint it, each `{colour, width, stretches: [{from, to}]}` in shares of the lap.
 */
export const LapOutline = ({strokes = [], style}) => {
  const {circuit, isPlaced} = useLapCircuit();
  const draw = fit =>
    isPlaced && (
      <>
        {strokes.map(({colour, width, stretches}) => (
          <Path
            key={colour}
            testID="faster-stretches"
            d={stretches.map(stretch => pathOf(circuit, fit, stretch)).join('')}
            fill="none"
            stroke={colour}
            strokeWidth={width}
            strokeLinejoin="round"
          />
        ))}
        <Dot circuit={circuit} fit={fit} />
      </>
    );
  return (
    <TrackOutline outline={circuit?.outline} colour="ghost" strokeWidth={2.5} style={style}>
      {draw}
    </TrackOutline>
  );
};

const Dot = ({circuit, fit}) => {
  const {x, y} = toScreen(fit, pointAt(circuit, (useScrubbedX() ?? 0) / circuit.lengthM));
  return (
    <Circle
      testID="lap-dot"
      cx={x}
      cy={y}
      r={4}
      fill={colours.accent}
      stroke={colours.white}
      strokeWidth={2}
    />
  );
};
