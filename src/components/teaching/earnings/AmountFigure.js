import { StyleSheet } from 'react-native';
import { useFormatters } from '../../../hooks/useFormatters';
import { AppText, Column } from '../../kit';

/** Takes half of a wrapping row, or all of it when the amount is long. */
export function AmountFigure({ label, amountMinor, currency, variant = 'title', isOnHero }) {
  const { formatMoney } = useFormatters();
  return (
    <Column accessible style={styles.figure}>
      <AppText variant="caption" color={isOnHero ? 'onHeroMuted' : 'mutedText'}>
        {label}
      </AppText>
      <AppText variant={variant} color={isOnHero ? 'onHero' : 'text'}>
        {formatMoney(amountMinor, currency, { showsFraction: true })}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, minWidth: '45%' },
});
