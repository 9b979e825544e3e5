import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {fonts, space, usePalette} from '../../../theme';
import {lookOf} from '../../../utils/moments/looks';
import {dotted} from '../../../utils/phrases';
import {Icon} from '../../Icon';
import {Touchable} from '../../Touchable';
import {TowerText} from '../tower/TowerText';

const SHORT_DETAIL = 18;

/** A key that a moment keeps while others are added. */
export const keyOf = ({t, kind, numbers, text, topic, reason, timeMs}) =>
  [t, kind, numbers, text, topic, reason, timeMs].join();

// A line may end between two short details, but not within one.
const unbroken = text => (text.length <= SHORT_DETAIL ? text.replaceAll(' ', '\u00a0') : text);

export const MomentIcon = ({moment}) => {
  const {icon, colour} = lookOf(moment);
  return <Icon name={icon} colour={colour} size={18} />;
};

/** A moment in a list, worded by `textOf`. With `onReplay` a tap replays it. A `narrow` one has no icons. */
export const MomentRow = memo(({moment, textOf, narrow, onReplay}) => {
  const {t} = useTranslation();
  const {title, details} = textOf(moment);
  const isAside = moment.kind === 'message' || moment.kind === 'notice';
  const Row = onReplay ? Touchable : View;
  const button = onReplay && {
    accessibilityHint: t('moments.replay'),
    onPress: () => onReplay(moment),
  };
  return (
    <Row accessible {...button} style={[styles.row, {borderColor: usePalette().control}]}>
      {!narrow && <MomentIcon moment={moment} />}
      <View style={styles.texts}>
        <TowerText
          variant={isAside || narrow ? 'meta' : 'value'}
          colour={isAside ? 'muted' : 'text'}
          style={[styles.words, !isAside && styles.title]}
        >
          {title}
        </TowerText>
        <TowerText colour="muted" style={[styles.words, styles.details]}>
          {dotted(...details.map(unbroken))}
        </TowerText>
      </View>
      {onReplay && <Icon name="play" size={14} colour="muted" />}
    </Row>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingVertical: 6,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  texts: {flex: 1, gap: 1},
  words: {fontVariant: []},
  title: fonts.bold,
  details: {fontSize: 11},
});
