import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {space, usePalette} from '../theme';
import {spoken} from '../utils/phrases';
import {NO_VALUE} from '../utils/timeText';
import {AppText} from './AppText';
import {ColourBar} from './ColourBar';
import {Icon} from './Icon';
import {SpokenRow} from './SpokenRow';

const POSITION_WIDTH = 30;
const BAR_WIDTH = 5;

/** Where the content of a row begins, for the column headings above it. */
export const ROW_INDENT = space.m + POSITION_WIDTH + BAR_WIDTH + 2 * space.s;

/**
 * A driver's or team's row in a table. `change` is places gained, and `facts` are the phrases that
 * a screen reader says for what the children show.
 */
export const EntrantRow = ({entrant, position, change, facts, onPress, children}) => {
  const {t} = useTranslation();
  const palette = usePalette();
  const count = Math.abs(change);
  const label = spoken(
    position && t('home.position', {position}),
    entrant.name,
    entrant.teamName,
    ...facts,
    change > 0 && t('result.gained', {count}),
    change < 0 && t('result.lost', {count}),
    entrant.favourite && t('common.favourite'),
  );

  return (
    <SpokenRow
      label={label}
      onPress={onPress}
      style={[
        styles.row,
        {borderColor: palette.border},
        entrant.favourite && {backgroundColor: palette.highlight},
      ]}
    >
      <View style={styles.position}>
        <AppText variant="section" tabular colour={position ? 'text' : 'muted'}>
          {position ?? NO_VALUE}
        </AppText>
        {count > 0 && (
          <AppText
            variant="caps"
            colour={change > 0 ? 'good' : 'bad'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {`${change > 0 ? '+' : '−'}${count}`}
          </AppText>
        )}
      </View>
      <ColourBar colour={entrant.colour} style={styles.bar} />
      {children}
    </SpokenRow>
  );
};

/** A name, starred for a favourite, with `detail` under it or, if `inline`, beside it. Children follow. */
export const EntrantName = ({entrant, detail, inline = false, style, children}) => (
  <View style={[styles.names, inline && styles.inline, style]}>
    <View style={styles.name}>
      <AppText variant="row" style={styles.shrinking}>
        {entrant.name}
      </AppText>
      {entrant.favourite && <Icon name="star" size={12} colour="link" filled />}
    </View>
    {Boolean(detail) && (
      <AppText variant="meta" colour="muted">
        {detail}
      </AppText>
    )}
    {children}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    minHeight: 54,
    paddingLeft: space.m,
    paddingRight: space.gutter,
    paddingVertical: space.s,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  position: {width: POSITION_WIDTH, alignItems: 'center'},
  bar: {width: BAR_WIDTH, height: 32},
  names: {flex: 1, rowGap: 2},
  inline: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.s},
  name: {flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%'},
  shrinking: {flexShrink: 1},
});
