import {StyleSheet, View} from 'react-native';
import {space} from '../../theme';
import {AppText} from '../AppText';
import {ColourBar} from '../ColourBar';

/** One line of a top three. Without a `teamId`, the colour is that of the driver's latest team. */
export const PodiumRow = ({season, position, driverId, teamId, figure}) => {
  const driver = season.drivers.find(({id}) => id === driverId);
  const team = season.teams.find(({id}) => id === (teamId ?? driver?.teamId));
  return (
    <View style={styles.row}>
      <AppText variant="row" tabular>
        {position}
      </AppText>
      <ColourBar colour={team?.colour} style={styles.bar} />
      <AppText variant="row" style={styles.name}>
        {driver?.lastName}
      </AppText>
      <AppText variant="value" colour="muted" tabular>
        {figure}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.s},
  bar: {height: 18},
  name: {flexGrow: 1},
});
