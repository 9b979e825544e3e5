import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

/**
 * A `t` that remembers its answers, for phrases that are asked for with every frame and whose
 * values are few: positions, counts and tyres, but not times.
 */
export const useWords = () => {
  const {t} = useTranslation();
  return useMemo(() => {
    const known = new Map();
    return (key, values) => {
      const id = values ? `${key} ${Object.values(values)}` : key;
      if (!known.has(id)) known.set(id, t(key, values));
      return known.get(id);
    };
  }, [t]);
};
