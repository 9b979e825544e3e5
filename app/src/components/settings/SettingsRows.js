import {StyleSheet, Switch, View} from 'react-native';
import {colours, space, usePalette} from '../../theme';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';

export const SettingsGroup = ({title, children}) => (
  <View style={styles.group}>
    <AppText role="heading" aria-level={2} variant="caps" colour="muted">
      {title}
    </AppText>
    {children}
  </View>
);

/** A row that opens something. */
export const LinkRow = ({icon, title, detail, ...rest}) => (
  <Touchable style={styles.row} {...rest}>
    {icon && <Icon name={icon} colour="link" />}
    <RowTexts title={title} detail={detail} />
    <Icon name="forward" size={18} colour="muted" />
  </Touchable>
);

/** The whole row is the control, since a switch alone is too small a target. */
export const SwitchRow = ({title, detail, value, onChange}) => {
  const palette = usePalette();
  return (
    <View style={styles.row}>
      <RowTexts title={title} detail={detail} />
      <Touchable
        aria-hidden
        role="none"
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={StyleSheet.absoluteFill}
      />
      <Switch
        accessibilityLabel={title}
        value={value}
        onValueChange={onChange}
        trackColor={{false: palette.ghost, true: colours.accent}}
        thumbColor={colours.white}
        activeThumbColor={colours.white}
      />
    </View>
  );
};

const RowTexts = ({title, detail}) => (
  <View style={styles.texts}>
    <AppText variant="row">{title}</AppText>
    {Boolean(detail) && (
      <AppText variant="value" colour="muted">
        {detail}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  group: {gap: space.xs, marginTop: space.section},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gutter,
    minHeight: 56,
    paddingVertical: space.s,
  },
  texts: {flex: 1, gap: 2},
});
