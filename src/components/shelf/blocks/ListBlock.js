import { Text, View } from 'react-native';
import { MAX_CHROME_FONT_SCALE, createStyleHook, RADIUS } from '../../../theme';
import { AppText, Column, Row } from '../../kit';
import { ArticleText } from '../ArticleText';

/** Matches the numbered markers of the diagrams, whose legends are numbered lists. */
function NumberMarker({ number }) {
  return (
    <View style={useStyles().marker}>
      <AppText
        variant="captionStrong"
        color="onPrimary"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        {number}
      </AppText>
    </View>
  );
}

export function ListBlock({ isNumbered, items }) {
  const styles = useStyles();
  return (
    <Column gap="sm">
      {items.map(({ title, text }, index) => (
        <Row key={index} gap="md" style={styles.item}>
          {isNumbered ? (
            <NumberMarker number={index + 1} />
          ) : (
            <ArticleText aria-hidden color="primary">
              •
            </ArticleText>
          )}
          <Column isFlexible>
            <ArticleText>
              {title && <Text style={styles.title}>{`${title} `}</Text>}
              {text}
            </ArticleText>
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  item: { alignItems: 'flex-start' },
  marker: {
    minWidth: 24,
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: 2,
    borderRadius: RADIUS.full,
    backgroundColor: colors.primary,
  },
  title: { fontWeight: '700' },
}));
