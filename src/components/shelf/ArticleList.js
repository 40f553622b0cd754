import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';

function Separator() {
  return <View style={styles.separator} />;
}

/** A FlashList with the margins and spacing of a list of ArticleCards. */
export function ArticleList(listProps) {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ItemSeparatorComponent={Separator}
      ListHeaderComponentStyle={styles.header}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
  header: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  separator: { height: SPACING.sm },
});
