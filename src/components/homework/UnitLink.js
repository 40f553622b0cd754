import { useHomeworkLabels } from '../../hooks/homework/useHomeworkLabels';
import { useOpenUnit } from '../../hooks/homework/useOpenUnit';
import { ListRow } from '../kit';
import { KIND_ICONS } from './kindIcons';

export function UnitLink({ learnerId, unitId, title }) {
  const { getUnitTitle } = useHomeworkLabels();
  const openUnit = useOpenUnit(learnerId);
  return (
    <ListRow
      {...KIND_ICONS.unit}
      title={title}
      subtitle={getUnitTitle(unitId)}
      onPress={() => openUnit(unitId)}
    />
  );
}
