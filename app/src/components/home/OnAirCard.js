import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {isRace} from '../../../../core/sessions';
import {useFavouriteCars} from '../../hooks/useFavouriteCars';
import {Player, usePlayback} from '../../hooks/usePlayback';
import {eventName, sessionName} from '../../i18n/names';
import {livePlayer} from '../../services/live/livePlayer';
import {radii, space, usePalette} from '../../theme';
import {dotted, spoken} from '../../utils/phrases';
import {timeText} from '../../utils/timeText';
import {towerRows} from '../../utils/tower/rows';
import {toLeaderText} from '../../utils/tower/text';
import {AppText} from '../AppText';
import {ColourBar} from '../ColourBar';
import {Icon} from '../Icon';
import {Progress} from '../live/LiveHeader';
import {Notice} from '../Notice';
import {HeroCard} from './HeroCard';

const TOP = 3;

/** Home's hero while a session runs: its lap or clock, its flag, the top three and the favourite. */
export const OnAirCard = ({session, replay = false}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  useFocusEffect(livePlayer.glance);
  return (
    <HeroCard
      caption={dotted(replay ? t('home.replayNow') : t('home.liveNow'), sessionName(session.type))}
      title={eventName(session.event)}
      action={t('home.openLive')}
      onPress={() => navigation.navigate('LiveTab')}
    >
      <Player value={livePlayer}>
        <WhenShown sessionId={session.id} />
      </Player>
    </HeroCard>
  );
};

const WhenShown = ({sessionId}) => {
  const {timeline, frame, status} = usePlayback();
  return frame && timeline.sessionId === sessionId && <Order {...{timeline, frame, status}} />;
};

const Order = ({timeline, frame, status}) => {
  const {t} = useTranslation();
  const {driver, team} = useFavouriteCars(timeline.roster);
  const ours = driver ? [driver] : team;
  const rows = towerRows(frame, timeline).filter(
    row => row.position <= TOP || ours.includes(row.number),
  );
  const figureOf = row => {
    if (!isRace(timeline.type)) return timeText(row.bestLapMs);
    return row.out ? t(`tower.${row.status}`) : toLeaderText(row, t);
  };

  return (
    <View testID="on-air" style={styles.order}>
      <Progress timeline={timeline} frame={frame} />
      {status === 'reconnecting' && <Notice icon="offline" text={t('live.reconnecting')} />}
      {rows.map(row => (
        <Line
          key={row.number}
          position={row.position}
          name={row.name}
          colour={row.colour}
          figure={figureOf(row)}
          ours={ours.includes(row.number)}
        />
      ))}
    </View>
  );
};

const Line = memo(({position, name, colour, figure, ours}) => {
  const {t} = useTranslation();
  const {highlight} = usePalette();
  const label = spoken(t('home.position', {position}), name, figure, ours && t('common.favourite'));
  return (
    <View
      accessible
      role="group"
      aria-label={label}
      style={[styles.line, ours && {backgroundColor: highlight}]}
    >
      <AppText variant="section" tabular style={styles.position}>
        {position}
      </AppText>
      <ColourBar colour={colour} style={styles.bar} />
      <AppText variant="row" style={styles.name}>
        {name}
      </AppText>
      {ours && <Icon name="star" size={12} colour="link" filled />}
      <AppText variant="value" colour="muted" tabular>
        {figure}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  order: {gap: 2},
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    marginHorizontal: -space.s,
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    borderRadius: radii.row,
  },
  position: {minWidth: 26, textAlign: 'center'},
  bar: {height: 20},
  name: {flex: 1},
});
