import {useTranslation} from 'react-i18next';
import {EmptyState} from '../EmptyState';
import {PickerButton} from '../PickerButton';

export const SeasonPicker = ({years, year, onChange}) => {
  const {t} = useTranslation();
  if (!year) return null;
  const options = years.map(value => ({value, label: String(value)}));
  return (
    <PickerButton title={t('agenda.season')} options={options} value={year} onChange={onChange} />
  );
};

/** What shows when there is no season to pick. */
export const NoSeason = () => {
  const {t} = useTranslation();
  return (
    <EmptyState icon="calendar" title={t('agenda.noSeason')} message={t('agenda.noSeasonHint')} />
  );
};
