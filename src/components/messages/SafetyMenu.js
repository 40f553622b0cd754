import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBlocksQuery } from '../../api/blocks';
import { useBlockActions } from '../../hooks/messages/useBlockActions';
import { useIsSignedIn } from '../../hooks/useSession';
import { Column, IconButton, ListRow, Sheet } from '../kit';

/**
 * The header button for reporting and blocking `person`, which is `{ id, name }`. `reportSubject`
 * has one of `userId`, `threadId` and `lessonId`.
 */
export function SafetyMenu({ person, reportSubject }) {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const [isOpen, setIsOpen] = useState(false);
  const { data: blocks } = useBlocksQuery({ enabled: isSignedIn });
  const { blockPerson, unblockPerson } = useBlockActions(person);
  const isBlocked = blocks?.some(({ userId }) => userId === person.id);

  function handleReport() {
    setIsOpen(false);
    navigation.navigate('ReportProblem', reportSubject);
  }

  function handleToggleBlock() {
    setIsOpen(false);
    if (!isSignedIn) navigation.navigate('SignIn');
    else if (isBlocked) unblockPerson();
    else blockPerson();
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('safetyMenu')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={t('safetyMenu')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Column>
          <ListRow
            icon="flag-outline"
            tone="warning"
            title={t('report.title')}
            onPress={handleReport}
          />
          <ListRow
            icon="ban-outline"
            tone="danger"
            title={t(isBlocked ? 'block.undoAction' : 'block.action', { name: person.name })}
            onPress={handleToggleBlock}
          />
        </Column>
      </Sheet>
    </>
  );
}
