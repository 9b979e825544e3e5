import {Fragment, memo} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useFirstRows} from '../../hooks/useFirstRows';
import {space, usePalette} from '../../theme';
import {dotted} from '../../utils/phrases';
import {AppText} from '../AppText';
import {EntrantName, EntrantRow} from '../EntrantRow';
import {Figures, FiguresHeads} from '../Figures';

const IN_VIEW = 5;

/** A line is drawn under the last who can still win the title. `onOpen(id)` takes a tapped row. */
export const StandingsTable = ({rows, kind, onOpen}) => {
  const {t} = useTranslation();
  const palette = usePalette();
  const name = kind === 'driver' ? t('detail.driver') : t('standings.team');
  const firstOut = rows[0].title === 'open' && rows.find(row => row.title === 'lost');
  return (
    <>
      <FiguresHeads name={name} figure={t('standings.wins')} count={t('result.points')} />
      {useFirstRows(rows, IN_VIEW).map(row => (
        <Fragment key={row.id}>
          {row === firstOut && (
            <AppText
              role="heading"
              aria-level={2}
              variant="caps"
              colour="muted"
              style={[styles.cut, {backgroundColor: palette.control}]}
            >
              {t('standings.titleLost')}
            </AppText>
          )}
          <StandingRow row={row} onOpen={onOpen} />
        </Fragment>
      ))}
    </>
  );
};

const StandingRow = memo(({row, onOpen}) => {
  const {t} = useTranslation();
  const away = row.lastRound && t('standings.lastRaced', {round: row.lastRound});
  const {position, change, points, behind} = row;
  const wins = t('home.wins', {count: row.wins});
  const gap = behind > 0 && t('standings.behind', {points: t('home.points', {count: behind})});
  return (
    <EntrantRow
      entrant={row}
      position={position}
      change={change}
      facts={[t('home.points', {count: points}), wins, gap, away]}
      onPress={() => onOpen(row.id)}
    >
      <EntrantName entrant={row} detail={dotted(row.teamName, away)} />
      <Figures figure={row.wins} count={points} countNote={gap && `−${behind}`} />
    </EntrantRow>
  );
});

const styles = StyleSheet.create({cut: {paddingHorizontal: space.gutter, paddingVertical: 6}});
