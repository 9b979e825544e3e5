import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {space} from '../../../theme';
import {PillButton} from '../../PillButton';

const PAGE = 20;

/** The first of a long list of `items`, each drawn by the child, and a button for more. */
export const Paged = ({items, children: draw}) => {
  const {t} = useTranslation();
  const [count, setCount] = useState(PAGE);
  return (
    <>
      {items.slice(0, count).map(draw)}
      {items.length > count && (
        <PillButton
          compact
          kind="secondary"
          label={t('moments.earlier')}
          onPress={() => setCount(2 * count)}
          style={styles.more}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({more: {marginVertical: space.s}});
