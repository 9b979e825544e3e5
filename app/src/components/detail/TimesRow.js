import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {space} from '../../theme';
import {spoken} from '../../utils/phrases';
import {NO_VALUE, timeText} from '../../utils/timeText';
import {AppText} from '../AppText';
import {ColumnHeads} from '../ColumnHeads';
import {EntrantName, EntrantRow} from '../EntrantRow';
import {TimeCell, timeColumn} from './TimeCell';

/** A driver and one `figure` over a line of `times`, each `{name, ms or text, fastest?}`. */
export const TimesRow = ({entrant, detail, figure, times, facts, ...row}) => {
  const {t} = useTranslation();
  const cells = times.map(({ms, text = ms && timeText(ms), ...cell}) => ({...cell, text}));
  const said = cells
    .filter(({text}) => text)
    .map(({name, text, fastest}) => spoken(`${name} ${text}`, fastest && t('result.fastest')));

  return (
    <EntrantRow entrant={entrant} facts={[...facts, ...said]} {...row}>
      <View style={styles.lines}>
        <View style={styles.line}>
          <EntrantName entrant={entrant} detail={detail} inline />
          <AppText variant="row" tabular style={styles.figure}>
            {figure}
          </AppText>
        </View>
        <View style={styles.line}>
          {cells.map(({name, text, fastest}) => (
            <TimeCell
              key={name}
              text={text ?? NO_VALUE}
              colour="muted"
              mark={text && fastest ? 'purple' : null}
            />
          ))}
        </View>
      </View>
    </EntrantRow>
  );
};

export const TimesHeads = ({names}) => (
  <ColumnHeads columns={names.map(name => [name, timeColumn])} style={styles.heads} />
);

const styles = StyleSheet.create({
  lines: {flex: 1, gap: space.xs},
  line: {flexDirection: 'row'},
  figure: {marginLeft: space.s},
  heads: {gap: 0},
});
