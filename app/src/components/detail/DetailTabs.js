import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pager} from '../Pager';
import {WordTabs} from '../WordTabs';
import {LapsTab} from './laps/LapsTab';
import {PitsTab} from './pits/PitsTab';
import {ResultsTab} from './results/ResultsTab';
import {SectorsTab} from './sectors/SectorsTab';
import {TelemetryTab} from './telemetry/TelemetryTab';

const TELEMETRY_INDEX = 4;

/** The five tabs of a session. A lap tapped on Laps or Sectors opens on Telemetry. */
export const DetailTabs = () => {
  const {t} = useTranslation();
  const [index, setIndex] = useState(0);
  const [traced, setTraced] = useState(null);
  const openLap = useCallback(lap => {
    setTraced(lap);
    setIndex(TELEMETRY_INDEX);
  }, []);
  const options = [
    t('home.results'),
    t('detail.laps'),
    t('detail.sectors'),
    t('detail.pits'),
    t('detail.telemetry'),
  ].map((label, value) => ({label, value}));

  return (
    <>
      <WordTabs options={options} value={index} onChange={setIndex} />
      <Pager index={index} onChange={setIndex}>
        <ResultsTab />
        <LapsTab onOpenLap={openLap} />
        <SectorsTab onOpenLap={openLap} />
        <PitsTab />
        <TelemetryTab choice={traced} onChoose={setTraced} />
      </Pager>
    </>
  );
};
