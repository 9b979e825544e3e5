import {StyleSheet, View} from 'react-native';
import {colours} from '../theme';

export const TabBarBackground = () => <View style={styles.ground} />;

const styles = StyleSheet.create({ground: {flex: 1, backgroundColor: colours.tabBar}});
