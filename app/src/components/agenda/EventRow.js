import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {formatDate} from '../../i18n/dates';
import {eventName} from '../../i18n/names';
import {radii, space, usePalette} from '../../theme';
import {isCancelled, isLive, isToCome} from '../../utils/agenda';
import {dotted} from '../../utils/phrases';
import {AppText} from '../AppText';
import {ColourBar} from '../ColourBar';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';
import {SessionRow} from './SessionRow';

const NO_BREAK_SPACE = '\u00a0';

const newsOf = (event, isNext, t) => {
  if (isLive(event)) return {text: t('agenda.live'), colour: 'bad'};
  if (isCancelled(event)) return {text: t('agenda.cancelled')};
  return isToCome(event) ? {text: isNext && t('agenda.next'), colour: 'link'} : {};
};

/** When a weekend begins and races. Sessions show in the phone's zone, so their starts come first. */
const spanOf = ({startDate, raceDate, sessions}) => {
  const race = sessions.find(({type}) => type === 'Race');
  return [sessions[0]?.startUtc ?? startDate, race?.startUtc ?? raceDate];
};

/** A weekend beside the day of its race. It opens to its sessions. */
export const EventRow = ({event, isNext, open, onToggle, onLayout}) => {
  const {t} = useTranslation();
  const palette = usePalette();
  const news = newsOf(event, isNext, t);
  const [start, race] = spanOf(event);
  const days = [start, race].map(day => formatDate(day, 'date').replaceAll(' ', NO_BREAK_SPACE));

  return (
    <View onLayout={onLayout} style={styles.row}>
      <View aria-hidden style={styles.date}>
        <AppText variant="title" tabular colour={news.colour ? 'text' : 'ghost'}>
          {/\d+/.exec(formatDate(race, 'day'))?.[0]}
        </AppText>
        <AppText variant="caps" colour="muted">
          {formatDate(race, 'month')}
        </AppText>
      </View>
      <View style={[styles.card, {backgroundColor: palette.surface}]}>
        <Touchable aria-expanded={open} onPress={onToggle} style={styles.heading}>
          <ColourBar colour={palette[news.colour]} style={styles.bar} />
          <View style={styles.texts}>
            <AppText variant="caps" colour={(news.text && news.colour) || 'muted'}>
              {dotted(event.round && t('agenda.round', {round: event.round}), news.text)}
            </AppText>
            <AppText variant="button">{eventName(event)}</AppText>
            <AppText variant="meta" colour="muted">
              {dotted(event.circuitName, [...new Set(days)].join(' – '))}
            </AppText>
          </View>
          <Icon name={open ? 'up' : 'down'} size={16} colour="muted" />
        </Touchable>
        {open && event.sessions.map(session => <SessionRow key={session.id} session={session} />)}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.s,
    paddingLeft: space.m,
    paddingRight: space.gutter,
    paddingVertical: space.xs,
  },
  date: {minWidth: 48, alignItems: 'center', paddingTop: space.m},
  card: {flex: 1, borderRadius: radii.tile},
  heading: {flexDirection: 'row', alignItems: 'center', gap: space.m, padding: space.m},
  bar: {height: 'auto', alignSelf: 'stretch'},
  texts: {flex: 1, gap: 2},
});
