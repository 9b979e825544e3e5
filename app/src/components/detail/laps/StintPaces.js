import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {stintPaces} from '../../../../../core/pace';
import {formatDelta} from '../../../../../core/times';
import {palettes, space} from '../../../theme';
import {spoken} from '../../../utils/phrases';
import {NO_VALUE, timeText} from '../../../utils/timeText';
import {AppText} from '../../AppText';
import {LineSwatch} from '../../charts/LineSwatch';
import {ColumnHeads} from '../../ColumnHeads';
import {SpokenRow} from '../../SpokenRow';
import {Footnote} from '../Footnote';
import {compoundName, TyreLetter} from '../pits/StintBar';
import {TimeCell} from '../TimeCell';

/** The pace and fall-off of each stint of the `drivers`, who have described `laps`. */
export const StintPaces = ({drivers}) => {
  const {t} = useTranslation();
  const rows = drivers
    .map(driver => ({...driver, paces: stintPaces(driver.laps)}))
    .filter(({paces}) => paces.some(pace => pace.paceMs));
  if (rows.length === 0) return null;

  return (
    <>
      <ColumnHeads
        columns={[
          [t('pace.stint')],
          [t('pace.pace'), styles.figure],
          [t('pace.fallOff'), styles.figure],
        ]}
        style={styles.heads}
      />
      {rows.map(({id, name, colour, dashed, paces}) => (
        <View key={id} style={styles.driver}>
          <View style={styles.line}>
            <LineSwatch colour={colour} dashed={dashed} />
            <AppText variant="row">{name}</AppText>
          </View>
          {paces.map(pace => (
            <StintRow key={pace.stint.fromLap} name={name} {...pace} />
          ))}
        </View>
      ))}
      <Footnote text={t('pace.hint')} />
    </>
  );
};

const StintRow = ({name, stint: {compound, fromLap: from, toLap: to}, paceMs, fallOffMs}) => {
  const {t} = useTranslation();
  const fallOff = fallOffMs === null ? NO_VALUE : formatDelta(fallOffMs, 2);
  const label = spoken(
    name,
    t('pits.stint', {compound: compoundName(compound, t), from, to}),
    paceMs && `${t('pace.pace')} ${timeText(paceMs)}`,
    fallOffMs !== null && `${t('pace.fallOff')} ${fallOff}`,
  );
  return (
    <SpokenRow label={label} style={styles.line}>
      <TyreLetter compound={compound} />
      <AppText variant="value" colour="muted" tabular style={styles.laps}>
        {t('pace.lapRange', {from, to})}
      </AppText>
      <TimeCell ms={paceMs} style={styles.figure} />
      <TimeCell text={fallOff} style={styles.figure} />
    </SpokenRow>
  );
};

const styles = StyleSheet.create({
  heads: {paddingLeft: space.gutter},
  driver: {
    gap: space.xs,
    paddingHorizontal: space.gutter,
    paddingVertical: space.s,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: palettes.dark.border,
  },
  line: {flexDirection: 'row', alignItems: 'center', gap: space.s},
  laps: {flex: 1},
  figure: {
    flexGrow: 0,
    flexShrink: 0,
    flexBasis: 72,
    width: 72,
    marginHorizontal: 0,
    textAlign: 'right',
  },
});
