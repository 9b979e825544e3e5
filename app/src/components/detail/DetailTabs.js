import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsDrawn} from '../../hooks/useIsDrawn';
import {useLaps} from '../../hooks/useLaps';
import {Pager} from '../Pager';
import {WordTabs} from '../WordTabs';
import {LapsTab} from './laps/LapsTab';
import {PitsTab} from './pits/PitsTab';
import {ResultsTab} from './results/ResultsTab';
import {SectorsTab} from './sectors/SectorsTab';
import {useSessionScope} from './SessionScope';
import {TelemetryTab} from './telemetry/TelemetryTab';

const TABS = ['results', 'laps', 'sectors', 'pits', 'telemetry'];
const indexOf = tab => Math.max(0, TABS.indexOf(tab));

/**
 * The five tabs of a session. A lap tapped on Laps or Sectors opens on Telemetry. `opening` is the
 * route's params: its `tab` is shown, and its `driverId` is picked out on Laps.
 */
export const DetailTabs = ({opening}) => {
  const {t} = useTranslation();
  const [index, setIndex] = useState(indexOf(opening.tab));
  const [opened, setOpened] = useState(opening);
  if (opened !== opening) {
    setOpened(opening);
    setIndex(indexOf(opening.tab));
  }
  const isDrawn = useIsDrawn();
  const [traced, setTraced] = useState(null);
  const openLap = useCallback(lap => {
    setTraced(lap);
    setIndex(indexOf('telemetry'));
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
      {isDrawn && <RefreshSavedLaps />}
      <WordTabs options={options} value={index} onChange={setIndex} />
      <Pager index={index} onChange={setIndex}>
        <ResultsTab />
        <LapsTab key={opening.driverId} firstId={opening.driverId} onOpenLap={openLap} />
        <SectorsTab onOpenLap={openLap} />
        <PitsTab />
        <TelemetryTab choice={traced} onChoose={setTraced} />
      </Pager>
    </>
  );
};

/** Brings a saved copy of the laps up to date now, so that reading the answer slows no tab later. */
const RefreshSavedLaps = () => {
  const {session} = useSessionScope();
  const {data: saved} = useLaps(session, {enabled: false});
  useLaps(session, {enabled: Boolean(saved) && session.state === 'finished'});
  return null;
};
