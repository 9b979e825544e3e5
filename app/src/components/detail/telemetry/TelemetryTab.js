import {memo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {space} from '../../../theme';
import {EmptyState} from '../../EmptyState';
import {Notice} from '../../Notice';
import {LapsView} from '../LapsView';
import {ViewChoice} from '../ViewChoice';
import {CarData} from './CarData';
import {SpeedTraps} from './SpeedTraps';

/**
 * Car data and speed traps, or whichever of them the session has. `choice` is the first lap, as
 * `{driverId, lap?}`, or null for the best of the session. A new one turns back to the car data.
 */
export const TelemetryTab = memo(({choice, onChoose}) => {
  const {t} = useTranslation();
  const [secondChoice, setSecondChoice] = useState(null);
  const [shown, setShown] = useState({view: 'traces', choice});
  const view = shown.choice === choice ? shown.view : 'traces';
  const empty = {icon: 'bolt', title: t('telemetry.none'), message: t('telemetry.noneHint')};

  const draw = laps => {
    const hasTraces = laps.some(lap => lap.hasTelemetry);
    const hasTraps = laps.some(lap => lap.speedsKph);
    if (!hasTraces && !hasTraps) return <EmptyState {...empty} />;
    return (
      <>
        {!hasTraces && <Notice colour="link" text={empty.message} style={styles.notice} />}
        <ViewChoice
          views={{
            traces: hasTraces && t('telemetry.traces'),
            traps: hasTraps && t('telemetry.traps'),
          }}
          value={view}
          onChange={chosen => setShown({view: chosen, choice})}
        />
        {hasTraces && view === 'traces' ? (
          <CarData {...{laps, choice, onChoose, secondChoice}} onChooseSecond={setSecondChoice} />
        ) : (
          <SpeedTraps laps={laps} />
        )}
      </>
    );
  };

  return <LapsView empty={empty}>{draw}</LapsView>;
});

const styles = StyleSheet.create({
  notice: {marginHorizontal: space.gutter, marginVertical: space.xs},
});
