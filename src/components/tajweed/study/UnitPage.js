import { StyleSheet } from 'react-native';
import { MouthExplorer } from '../mouth/MouthExplorer';
import { CourseText } from './CourseText';
import { ExampleCard } from './ExampleCard';
import { LetterExplorer } from './LetterExplorer';
import { SyllableExplorer } from './SyllableExplorer';

/** One page of a unit file. docs/tajweed.md lists its fields. */
export function UnitPage({ page, selection, canRecord }) {
  return (
    <>
      <CourseText role="heading" variant="title">
        {page.title}
      </CourseText>
      <CourseText style={styles.text}>{page.text}</CourseText>
      {page.letters && (
        <LetterExplorer
          letterIds={page.letters === 'all' ? undefined : page.letters}
          details={page.letterDetails}
          selection={selection}
        />
      )}
      {page.sign && <SyllableExplorer signId={page.sign} selection={selection} />}
      {page.point && <MouthExplorer initialPointNumber={page.point} selection={selection} />}
      {page.examples?.map((example, index) => (
        <ExampleCard
          key={index}
          example={example}
          item={`example:${index}`}
          selection={selection}
          canRecord={canRecord}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  text: { fontSize: 16, lineHeight: 25 },
});
