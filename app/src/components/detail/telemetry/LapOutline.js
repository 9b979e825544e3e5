import {StyleSheet} from 'react-native';
import {Circle} from 'react-native-svg';
import {pointAt, toScreen} from '../../../../../core/track';
import {useCircuit} from '../../../hooks/useCircuit';
import {colours} from '../../../theme';
import {useScrubbedX} from '../../charts/ScrubProvider';
import {TrackOutline} from '../../TrackOutline';
import {useSessionScope} from '../SessionScope';

/** The circuit, with a dot at the distance under the finger or else on the timing line. */
export const LapOutline = () => {
  const {data: circuit} = useCircuit(useSessionScope().event);
  // F1DB's drawings begin anywhere on the lap, so a dot on one would point at the wrong corner.
  const dot = fit => circuit.source !== 'f1db' && <Dot circuit={circuit} fit={fit} />;
  return (
    <TrackOutline
      outline={circuit?.outline}
      colour="ghost"
      strokeWidth={2.5}
      style={styles.outline}
    >
      {dot}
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

const styles = StyleSheet.create({outline: {flex: 1}});
