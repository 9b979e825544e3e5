import {memo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {formatDate} from '../../../i18n/dates';
import {colours, space, usePalette} from '../../../theme';
import {dotted} from '../../../utils/phrases';
import {AppText} from '../../AppText';
import {Chip} from '../../Chip';
import {ColourBar} from '../../ColourBar';
import {EmptyState} from '../../EmptyState';
import {Paged} from './Paged';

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

/** Race control's messages as they were issued, newest first. Blue flags are left out until asked for. */
export const RaceControl = ({messages}) => {
  const {t} = useTranslation();
  const [blue, setBlue] = useState(false);
  const shown = messages
    .map((message, index) => ({message, index}))
    .filter(({message}) => blue || message.flag !== 'BLUE')
    .reverse();
  return (
    <>
      <View style={styles.filter}>
        <Chip label={t('moments.blueFlags')} selected={blue} onPress={() => setBlue(!blue)} />
      </View>
      {shown.length === 0 && <EmptyState icon="message" title={t('live.noMessages')} />}
      <Paged items={shown}>{({message, index}) => <Message key={index} {...message} />}</Paged>
    </>
  );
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
  filter: {flexDirection: 'row', paddingVertical: space.xs},
  texts: {flex: 1, gap: 2},
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: 10,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
});
