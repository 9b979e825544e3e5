import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {useFavouriteChoices} from '../../hooks/useFavouriteChoices';
import {selectSettings, settingsChanged} from '../../store/settings';
import {Notice} from '../Notice';
import {ChoiceRow} from './ChoiceRow';
import {SettingsGroup} from './SettingsRows';

export const FavouriteSettings = () => {
  const {t} = useTranslation();
  const {drivers, teams, query} = useFavouriteChoices();
  return (
    <SettingsGroup title={t('settings.favourites')}>
      <FavouriteRow title={t('settings.favouriteDriver')} field="favDriverId" entrants={drivers} />
      <FavouriteRow title={t('settings.favouriteTeam')} field="favTeamId" entrants={teams} />
      {drivers.length === 0 && !query.isLoading && <Notice text={t('settings.noEntrants')} />}
    </SettingsGroup>
  );
};

const FavouriteRow = ({title, field, entrants}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const value = useSelector(selectSettings)[field];
  const options = entrants
    .filter(({id, current}) => current || id === value)
    .map(({id, name, teamName, colour}) => ({value: id, label: name, detail: teamName, colour}))
    .sort((a, b) => (a.detail ?? a.label).localeCompare(b.detail ?? b.label));

  return (
    <ChoiceRow
      title={title}
      options={[{value: null, label: t('settings.none')}, ...options]}
      value={value}
      onChange={id => dispatch(settingsChanged({[field]: id}))}
    />
  );
};
