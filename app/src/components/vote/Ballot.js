import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {candidatesIn} from '../../../../core/polls';
import {useCastVote} from '../../hooks/useCastVote';
import {useEntrants} from '../../hooks/useEntrants';
import {useResults} from '../../hooks/useResults';
import {selectOnline} from '../../store/backend';
import {space} from '../../theme';
import {dotted} from '../../utils/phrases';
import {AppText} from '../AppText';
import {EmptyState} from '../EmptyState';
import {Notice} from '../Notice';
import {PickerRow} from '../PickerSheet';
import {PillButton} from '../PillButton';
import {QueryView} from '../QueryView';
import {Sheet} from '../Sheet';

const TOO_MANY = 429;

const reasonFor = ({status}, t) => {
  if (status === TOO_MANY) return t('vote.tooMany');
  return status === 0 ? t('vote.offline') : t('common.errorMessage');
};

/** The race's starters in finishing order. Picking one asks for confirmation, and then votes. */
export const Ballot = ({poll, season, race}) => {
  const {t} = useTranslation();
  const online = useSelector(selectOnline);
  const query = useResults(race.id);
  const {entrantOf} = useEntrants(season, race);
  const [picked, setPicked] = useState(null);

  if (!online) {
    return <EmptyState icon="offline" title={t('vote.unavailable')} message={t('vote.offline')} />;
  }

  const rowOf = ({driverId, position}) => {
    const {name, teamName, colour} = entrantOf(driverId);
    const detail = dotted(position && t('home.position', {position}), teamName);
    return (
      <PickerRow
        key={driverId}
        option={{label: name, detail, colour}}
        chosen={driverId === picked}
        onPress={() => setPicked(driverId)}
      />
    );
  };

  return (
    <>
      <QueryView query={query}>
        {results => (
          <View role="radiogroup" aria-label={t('vote.title')} style={styles.list}>
            {candidatesIn(results).map(rowOf)}
          </View>
        )}
      </QueryView>
      {picked && (
        <Confirmation poll={poll} driver={entrantOf(picked)} onClose={() => setPicked(null)} />
      )}
    </>
  );
};

/** It stays up until the backend has answered, so that a failure is seen and can be tried again. */
const Confirmation = ({poll, driver, onClose}) => {
  const {t} = useTranslation();
  const {mutate, isPending, error} = useCastVote(poll);
  return (
    <Sheet visible title={t('vote.confirmTitle')} onClose={onClose}>
      <View style={styles.confirmation}>
        <AppText colour="muted">{t('vote.confirmMessage')}</AppText>
        {error && (
          <Notice colour="bad" text={t('vote.unavailable')}>
            <AppText variant="meta" colour="bad">
              {reasonFor(error, t)}
            </AppText>
          </Notice>
        )}
        <PillButton
          testID="vote-confirm"
          label={t('vote.confirm', {name: driver.name})}
          busy={isPending}
          onPress={() => mutate(driver.id)}
        />
        <PillButton
          kind="secondary"
          label={t('common.cancel')}
          disabled={isPending}
          onPress={onClose}
        />
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  list: {paddingHorizontal: space.l},
  confirmation: {gap: space.m},
});
