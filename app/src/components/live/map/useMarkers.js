import {useTranslation} from 'react-i18next';
import {useFavouriteCars} from '../../../hooks/useFavouriteCars';
import {markersOf} from '../../../utils/map/roles';
import {useSteady} from './useSteady';

/** `markersOf`, with the fan's favourites and language. */
export const useMarkers = options => {
  const {t} = useTranslation();
  const favourites = useFavouriteCars(options.roster);
  return useSteady(markersOf({...options, favourites, safetyCar: t('band.sc')}));
};
