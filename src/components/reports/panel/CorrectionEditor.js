import { isMistake, SEVERITIES } from '@rehal/domain/corrections';
import { LETTER_CHARACTERS } from '@rehal/domain/tajweed/alphabet';
import { listWrittenLetters } from '@rehal/domain/tajweed/writtenLetters';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCorrectionLabels } from '../../../hooks/reports/useCorrectionLabels';
import { useRuleLabels } from '../../../hooks/tajweed/useRuleLabels';
import {
  AppText,
  Button,
  Chip,
  ChipGroup,
  Column,
  DirectionView,
  Icon,
  Row,
  SegmentedControl,
  UserText,
} from '../../kit';
import { CorrectionNoteDialog } from './CorrectionNoteDialog';

function LetterChips({ word, letterId, onChange }) {
  const { getLetterName } = useRuleLabels();
  const writtenIds = listWrittenLetters(word.text.uthmani).map(({ id }) => id);
  const letterIds = [...new Set(writtenIds)].filter((id) => id in LETTER_CHARACTERS);
  return (
    <DirectionView direction="rtl">
      <ChipGroup>
        {letterIds.map((id) => (
          <Chip
            key={id}
            role="radio"
            label={LETTER_CHARACTERS[id]}
            aria-label={getLetterName(id)}
            isSelected={id === letterId}
            onPress={() => onChange(id === letterId ? null : id)}
          />
        ))}
      </ChipGroup>
    </DirectionView>
  );
}

export function CorrectionEditor({ word, correction, actions, onAddAnother }) {
  const { t } = useTranslation('reports');
  const { getCorrectionTitle } = useCorrectionLabels();
  const [isNoteOpen, setIsNoteOpen] = useState(false);
  const { category, severity, letterId, note, resolvedAt } = correction;
  const canEdit = actions.canEdit(correction);
  const saveChanges = (changes) => actions.saveCorrection({ ...correction, ...changes });

  return (
    <Column gap="xs">
      <Row>
        <Icon name="checkmark-circle" color="primary" />
        <Column isFlexible aria-live="polite">
          <AppText variant="bodyStrong">{getCorrectionTitle(correction)}</AppText>
          {Boolean(note) && (
            <UserText variant="caption" color="mutedText">
              {note}
            </UserText>
          )}
        </Column>
        {canEdit && (
          <Button
            isCompact
            variant="text"
            icon="arrow-undo-outline"
            label={t('common:undo')}
            onPress={() => actions.removeCorrection(correction)}
          />
        )}
      </Row>
      {canEdit && category === 'makhraj' && (
        <LetterChips
          word={word}
          letterId={letterId}
          onChange={(id) => saveChanges({ letterId: id })}
        />
      )}
      {canEdit && severity && (
        <SegmentedControl
          label={t('panel.severity')}
          options={SEVERITIES.map((value) => ({ value, label: t(`severities.${value}`) }))}
          value={severity}
          onChange={(value) => saveChanges({ severity: value })}
        />
      )}
      <ChipGroup>
        {canEdit && (
          <Chip icon="create-outline" label={t('panel.note')} onPress={() => setIsNoteOpen(true)} />
        )}
        {isMistake(correction) && (
          <Chip
            role="checkbox"
            icon={resolvedAt ? 'checkmark-circle' : 'ellipse-outline'}
            label={t('fixed')}
            isSelected={Boolean(resolvedAt)}
            onPress={() => actions.setResolved(correction, !resolvedAt)}
          />
        )}
        <Chip icon="add" label={t('panel.addAnother')} onPress={onAddAnother} />
      </ChipGroup>
      {isNoteOpen && (
        <CorrectionNoteDialog
          title={getCorrectionTitle(correction)}
          note={note}
          onSave={saveChanges}
          onClose={() => setIsNoteOpen(false)}
        />
      )}
    </Column>
  );
}
