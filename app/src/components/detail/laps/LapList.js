import {memo, useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {bestsOf, lapsOf} from '../../../../../core/laps';
import {space} from '../../../theme';
import {driverOption} from '../../../utils/entrants';
import {PickerButton} from '../../PickerButton';
import {Footnote} from '../Footnote';
import {LapHeads, LapRow} from './LapRow';

/** Every lap of one driver, who is picked above it. */
export const LapList = memo(({laps, drivers, driverId, onChangeDriver, onOpenLap}) => {
  const {t} = useTranslation();
  const own = useMemo(() => lapsOf(laps, driverId), [laps, driverId]);
  const bests = useMemo(() => ({purple: bestsOf(laps), green: bestsOf(own)}), [laps, own]);
  return (
    <>
      <PickerButton
        title={t('detail.driver')}
        options={drivers.map(driverOption)}
        value={driverId}
        onChange={onChangeDriver}
        style={styles.picker}
      />
      <LapHeads />
      {own.map(lap => (
        <LapRow key={lap.lap} lap={lap} bests={bests} onOpen={onOpenLap} />
      ))}
      {own[0]?.timeEstimated && <Footnote text={t('laps.workedOut')} />}
    </>
  );
});

const styles = StyleSheet.create({picker: {marginHorizontal: space.gutter, marginTop: space.m}});
