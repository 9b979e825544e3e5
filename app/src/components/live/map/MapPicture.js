import {CarDots} from './CarDots';
import {CarLabels} from './CarLabels';
import {Signs} from './Signs';
import {TrackLines} from './TrackLines';

/** A map's layers, on a `ground` of that colour. Dots are on top, so that no text can hide a car. */
export const MapPicture = ({stage, map, markers, warning, trackWidth, ground}) => (
  <>
    <TrackLines {...{stage, map, warning}} width={trackWidth} />
    <Signs signs={stage.signs} glance={map.glance} />
    <CarLabels markers={markers} labels={map.labels} />
    <CarDots {...{markers, ground}} scene={map.scene} />
  </>
);
