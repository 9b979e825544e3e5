import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ViewChoice} from '../ViewChoice';
import {RaceTable} from './RaceTable';
import {StartingGrid} from './StartingGrid';

/** A race's classification or, where it is known and not held back, its starting grid. */
export const RaceResult = ({results}) => {
  const {t} = useTranslation();
  const [view, setView] = useState('result');
  const hasGrid = results.some(result => result.gridPosition);
  const Table = hasGrid && view === 'grid' ? StartingGrid : RaceTable;
  return (
    <>
      <ViewChoice
        views={{result: t('grid.result'), grid: hasGrid && t('grid.title')}}
        value={view}
        onChange={setView}
      />
      <Table results={results} />
    </>
  );
};
