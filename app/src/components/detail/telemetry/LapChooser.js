import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {bestLap, lapsOf} from '../../../../../core/laps';
import {driverOption} from '../../../utils/entrants';
import {dotted} from '../../../utils/phrases';
import {timeText} from '../../../utils/timeText';
import {LineSwatch} from '../../charts/LineSwatch';
import {PickerButton} from '../../PickerButton';
import {lapName, lapRemarks} from '../lapText';
import {useSessionScope} from '../SessionScope';

/** Picks the driver and lap of a `run`. The `second` run is optional. */
export const LapChooser = ({laps, drivers, run, second = false, onChoose}) => {
  const {t} = useTranslation();
  const {type} = useSessionScope().session;
  const driverId = run?.lap.driverId ?? null;
  const own = lapsOf(laps, driverId);
  const best = bestLap(own);
  const nobody = second ? [{value: null, label: t('telemetry.nobody')}] : [];
  const lapOption = lap => ({
    value: lap.lap,
    label: lapName(lap),
    detail: dotted(
      lap.timeMs && timeText(lap.timeMs),
      lap === best && t('result.bestLap'),
      ...lapRemarks(lap, type),
    ),
  });

  return (
    <View style={styles.row}>
      <PickerButton
        title={second ? t('telemetry.compare') : t('detail.driver')}
        text={run ? undefined : t('telemetry.compare')}
        options={[...nobody, ...drivers.map(driverOption)]}
        value={driverId}
        onChange={id => onChoose(id && {driverId: id})}
        style={styles.driver}
      >
        {run && <LineSwatch colour={run.colour} dashed={run.dashed} />}
      </PickerButton>
      {run && (
        <PickerButton
          title={second ? t('telemetry.secondLap') : t('laps.lap')}
          options={own.map(lapOption)}
          value={run.lap.lap}
          onChange={lap => onChoose({driverId, lap})}
          style={styles.lap}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 6},
  driver: {flex: 1},
  lap: {minWidth: 96, maxWidth: '45%'},
});
