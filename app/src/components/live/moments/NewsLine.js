import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useMomentText} from '../../../hooks/useMomentText';
import {useShape} from '../../../hooks/useShape';
import {fonts, space} from '../../../theme';
import {headlineOf} from '../../../utils/moments/news';
import {dotted, spoken} from '../../../utils/phrases';
import {AppText} from '../../AppText';
import {Icon} from '../../Icon';
import {Touchable} from '../../Touchable';
import {MOST_GROWTH, useTowerScale} from '../tower/TowerText';
import {MomentIcon} from './MomentRow';

// What the line's icons and margins take of the screen's width, and generous widths of a letter.
const AROUND_TEXT = 76;
const LETTER_WIDTH = {title: 7.6, details: 5.7};
const FULL_WIDTH = /[\u3000-\u9fff\uff00-\uffef]/g;

const lengthOf = text => text.replace(FULL_WIDTH, '..').length;

/** The line never grows, or the map would move: the title comes first, then what details fit. */
const fittedDetails = ({title, details}, room) => {
  if (lengthOf(title) * LETTER_WIDTH.title > room) return '';
  const lines = details.map((_, index) => dotted(...details.slice(0, index + 1)));
  return lines.findLast(line => lengthOf(line) * LETTER_WIDTH.details <= room);
};

/** The weightiest recent moment. A tap opens them all. */
export const NewsLine = memo(({timeline, favourites, onOpen}) => {
  const {t} = useTranslation();
  const textOf = useMomentText(timeline);
  const room = (useShape().width - AROUND_TEXT) / useTowerScale();
  const moment = headlineOf(timeline.moments, favourites.all);
  const text = moment ? textOf(moment) : {title: t('moments.none'), details: []};
  const details = fittedDetails(text, room);

  return (
    <Touchable
      testID="news"
      aria-label={spoken(t('moments.title'), text.title, ...text.details)}
      onPress={onOpen}
      style={styles.line}
    >
      <MomentIcon moment={moment ?? {}} />
      <View style={styles.texts}>
        <AppText
          variant={details ? 'row' : 'value'}
          numberOfLines={details ? 1 : 2}
          maxFontSizeMultiplier={MOST_GROWTH}
          style={styles.title}
        >
          {text.title}
        </AppText>
        {Boolean(details) && (
          <AppText
            variant="meta"
            colour="muted"
            numberOfLines={1}
            maxFontSizeMultiplier={MOST_GROWTH}
            style={styles.details}
          >
            {details}
          </AppText>
        )}
      </View>
      <Icon name="forward" size={14} colour="muted" />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: space.m},
  texts: {flex: 1},
  title: fonts.bold,
  details: {fontSize: 11},
});
