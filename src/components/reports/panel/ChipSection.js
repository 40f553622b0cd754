import { AppText, ChipGroup } from '../../kit';

export function ChipSection({ title, isScrollable, children }) {
  return (
    <>
      <AppText variant="caption" color="mutedText">
        {title}
      </AppText>
      <ChipGroup isScrollable={isScrollable}>{children}</ChipGroup>
    </>
  );
}
