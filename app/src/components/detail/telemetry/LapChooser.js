import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {bestLap, lapsOf} from '../../../../../core/laps';
import {driverOption} from '../../../utils/entrants';
import {dotted} from '../../../utils/phrases';
import {LineSwatch} from '../../charts/LineSwatch';
import {PickerButton} from '../../PickerButton';
import {lapName, lapRemarks, lapTimeText} from '../lapText';
import {useSessionScope} from '../SessionScope';

/** Picks the driver and lap of a `run`. The `second` run is optional. The other run's lap is `taken`. */
export const LapChooser = memo(({laps, drivers, run, taken, second = false, onChoose}) => {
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
      lap.timeMs && lapTimeText(lap),
      lap === best && t('result.bestLap'),
      ...lapRemarks(lap, type),
      lap === taken && t('telemetry.taken'),
    ),
    disabled: lap === taken,
  });
  const hasOnlyTaken = ({id}) => id === taken?.driverId && lapsOf(laps, id).length === 1;
  const driverOptions = drivers.map(driver => ({
    ...driverOption(driver),
    ...(hasOnlyTaken(driver) && {disabled: true, detail: t('telemetry.taken')}),
  }));

  return (
    <View style={styles.row}>
      <PickerButton
        title={second ? t('telemetry.compare') : t('detail.driver')}
        text={run ? undefined : t('telemetry.compare')}
        options={[...nobody, ...driverOptions]}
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
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 6},
  driver: {flex: 1},
  lap: {minWidth: 96, maxWidth: '45%'},
});
