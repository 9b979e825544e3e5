import {memo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {isRace} from '../../../../../core/sessions';
import {useLaps} from '../../../hooks/useLaps';
import {usePits} from '../../../hooks/usePits';
import {space} from '../../../theme';
import {dotted} from '../../../utils/phrases';
import {AppText} from '../../AppText';
import {QueryView} from '../../QueryView';
import {SegmentedControl} from '../../SegmentedControl';
import {CoverageNotice} from '../CoverageNotice';
import {NothingYet} from '../NothingYet';
import {useSessionScope} from '../SessionScope';
import {SessionScroll} from '../SessionScroll';
import {TyreKey} from './StintBar';
import {StopRanking} from './StopRanking';
import {Strategies} from './Strategies';

export const PitsTab = memo(() => {
  const {session} = useSessionScope();
  const pits = usePits(session);
  // An official race result comes with all the stops, however little was recorded.
  const isFromTiming = !isRace(session.type) || session.resultSource !== 'official';
  const {data: laps} = useLaps(session, {enabled: isFromTiming});
  return (
    <SessionScroll>
      {isFromTiming && laps?.length > 0 && <CoverageNotice laps={laps} />}
      <QueryView query={pits.stops}>
        {stops => (
          <QueryView query={pits.stints} ageless>
            {stints => <Pits stops={stops} stints={stints} laps={pits.laps} />}
          </QueryView>
        )}
      </QueryView>
    </SessionScroll>
  );
});

const Pits = memo(({stops, stints, laps}) => {
  const {t} = useTranslation();
  const [order, setOrder] = useState('driver');
  if (stops.length + stints.length === 0) {
    return <NothingYet icon="stopwatch" title={t('pits.none')} message={t('pits.noneHint')} />;
  }
  const hasStationary = stops.some(stop => stop.stationaryMs);
  const orders = [
    {value: 'driver', label: t('pits.byDriver')},
    stops.length > 0 && {
      value: 'durationMs',
      label: t(hasStationary ? 'pits.lane' : 'pits.quickest'),
    },
    hasStationary && {value: 'stationaryMs', label: t('pits.stationary')},
  ].filter(Boolean);
  const ranked = order !== 'driver' && orders.some(({value}) => value === order);

  return (
    <>
      <View style={styles.top}>
        {stops.length > 0 && (
          <>
            <SegmentedControl
              label={t('pits.order')}
              options={orders}
              value={order}
              onChange={setOrder}
            />
            <AppText variant="meta" colour="muted">
              {dotted(
                t('pits.stops', {count: stops.length}),
                order !== 'stationaryMs' && t('pits.hint'),
              )}
            </AppText>
          </>
        )}
        {!ranked && <TyreKey stints={stints} />}
      </View>
      {ranked ? (
        <StopRanking stops={stops} field={order} />
      ) : (
        <Strategies stops={stops} stints={stints} laps={laps} />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  top: {gap: space.s, marginHorizontal: space.gutter, marginVertical: space.xs},
});
