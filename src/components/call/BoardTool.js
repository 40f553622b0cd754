import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ToolButton } from '../kit';
import { TeachingBoardPicker } from '../tajweed/TeachingBoardPicker';

export function BoardTool({ call, isActive }) {
  const { t } = useTranslation('call');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ToolButton
        icon={isActive ? 'easel' : 'easel-outline'}
        label={t('tools.board')}
        isActive={isActive}
        onPress={() => setIsOpen(true)}
      />
      <TeachingBoardPicker
        isOpen={isOpen}
        onSelect={call.sendBoard}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
