import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useFirstRows} from '../../hooks/useFirstRows';
import {EntrantName, EntrantRow} from '../EntrantRow';
import {Figures, FiguresHeads} from '../Figures';

const IN_VIEW = 7;

export const StandingsTable = ({rows, kind}) => {
  const {t} = useTranslation();
  const name = kind === 'driver' ? t('detail.driver') : t('standings.team');
  return (
    <>
      <FiguresHeads name={name} figure={t('standings.wins')} count={t('result.points')} />
      {useFirstRows(rows, IN_VIEW).map(row => (
        <StandingRow key={row.id} row={row} />
      ))}
    </>
  );
};

const StandingRow = memo(({row}) => {
  const {t} = useTranslation();
  const {position, change, points, behind} = row;
  const wins = t('home.wins', {count: row.wins});
  const gap = behind > 0 && t('standings.behind', {points: t('home.points', {count: behind})});
  return (
    <EntrantRow
      entrant={row}
      position={position}
      change={change}
      facts={[t('home.points', {count: points}), wins, gap]}
    >
      <EntrantName entrant={row} detail={row.teamName} />
      <Figures figure={row.wins} count={points} countNote={gap && `−${behind}`} />
    </EntrantRow>
  );
});
