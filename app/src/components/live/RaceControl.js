import {memo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useFirstRows} from '../../hooks/useFirstRows';
import {formatDate} from '../../i18n/dates';
import {colours, space, usePalette} from '../../theme';
import {dotted, spoken} from '../../utils/phrases';
import {AppText} from '../AppText';
import {ColourBar} from '../ColourBar';
import {EmptyState} from '../EmptyState';
import {Icon} from '../Icon';
import {Sheet} from '../Sheet';
import {Touchable} from '../Touchable';

const FLAG_COLOURS = {
  GREEN: colours.flags.green,
  CLEAR: colours.flags.green,
  YELLOW: colours.flags.yellow,
  'DOUBLE YELLOW': colours.flags.yellow,
  RED: colours.flags.red,
  BLUE: colours.accent,
  CHEQUERED: colours.white,
};

const colourOf = ({category, flag}) =>
  category === 'SafetyCar' ? colours.flags.sc : FLAG_COLOURS[flag];

/** The last of the first `count` messages, which opens a sheet of them all. That stays if `hidden`. */
export const RaceControl = memo(({messages, count, hidden}) => {
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);
  const latest = messages[count - 1]?.text ?? t('live.noMessages');

  return (
    <>
      <Touchable
        aria-label={spoken(t('live.raceControl'), latest)}
        onPress={() => setOpen(true)}
        style={[styles.ticker, hidden && styles.hidden]}
      >
        <Icon name="message" size={16} colour="muted" />
        <AppText variant="meta" colour="muted" numberOfLines={2} style={styles.texts}>
          {latest}
        </AppText>
        <Icon name="forward" size={14} colour="muted" />
      </Touchable>
      <Sheet visible={open} title={t('live.raceControl')} onClose={() => setOpen(false)}>
        <Messages messages={messages.slice(0, count).reverse()} />
      </Sheet>
    </>
  );
});

const Messages = ({messages}) => {
  const {t} = useTranslation();
  const shown = useFirstRows(messages);
  if (messages.length === 0) return <EmptyState icon="message" title={t('live.noMessages')} />;
  return shown.map((message, index) => <Message key={messages.length - index} {...message} />);
};

const Message = memo(message => {
  const {t} = useTranslation();
  const lap = message.lap && t('live.lapNumber', {lap: message.lap});
  return (
    <View accessible style={[styles.message, {borderColor: usePalette().border}]}>
      <ColourBar colour={colourOf(message)} />
      <View style={styles.texts}>
        <AppText variant="meta" colour="muted" tabular>
          {dotted(lap, formatDate(message.t, 'time'))}
        </AppText>
        <AppText variant="value">{message.text}</AppText>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  ticker: {flexDirection: 'row', alignItems: 'center', gap: space.s},
  hidden: {display: 'none'},
  texts: {flex: 1, gap: 2},
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: 10,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
});
