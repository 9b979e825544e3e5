import {memo, useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {MINUTE_MS} from '../../../constants/time';
import {useMomentText} from '../../../hooks/useMomentText';
import {usePlayer} from '../../../hooks/usePlayback';
import {SideCard} from '../SideCard';
import {TowerText} from '../tower/TowerText';
import {keyOf, MomentRow} from './MomentRow';

/** The `moments` that mattered while the fan was not looking. It covers the battles, so it goes by itself. */
export const AwayCard = memo(({timeline, moments}) => {
  const {t} = useTranslation();
  const {replay, dismissMissed} = usePlayer();
  const textOf = useMomentText(timeline);
  useEffect(() => {
    const timer = setTimeout(dismissMissed, MINUTE_MS);
    return () => clearTimeout(timer);
  }, [dismissMissed]);

  const head = (
    <TowerText role="heading" aria-level={2} variant="row" colour="link" style={styles.title}>
      {t('moments.away')}
    </TowerText>
  );
  return (
    <SideCard testID="away" head={head} closeLabel={t('common.close')} onClose={dismissMissed}>
      {moments.map(moment => (
        <MomentRow key={keyOf(moment)} narrow {...{moment, textOf}} onReplay={replay} />
      ))}
    </SideCard>
  );
});

const styles = StyleSheet.create({title: {flex: 1}});
