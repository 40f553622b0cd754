import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from './Layout';

/** Two buttons side by side or, when their labels do not fit, one above the other. */
export function ButtonRow({ children }) {
  return (
    <Row isWrapping>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
