import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../kit';

/** A settings row that opens `routeName`. Its texts are under `rows.<name>`. */
export function RouteRow({ name, routeName, icon, tone }) {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={t(`rows.${name}.title`)}
      subtitle={t(`rows.${name}.subtitle`)}
      onPress={() => navigation.navigate(routeName)}
    />
  );
}
