import {StyleSheet} from 'react-native';
import {space} from '../theme';
import {FittedText} from './FittedText';

/** The huge faded heading above a section. */
export const GhostHeading = ({text, style}) => (
  <FittedText
    role="heading"
    aria-level={2}
    variant="ghost"
    colour="ghost"
    text={text}
    style={[styles.heading, style]}
  />
);

const styles = StyleSheet.create({
  heading: {marginHorizontal: space.gutter, marginTop: space.section, marginBottom: space.s},
});
