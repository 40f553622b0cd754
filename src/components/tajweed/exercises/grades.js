/** How a checked option or word is shown. `labelKey` is in the `courses` namespace. */
export const GRADES = {
  found: { tone: 'primary', icon: 'checkmark-circle', labelKey: 'exercise.found' },
  missed: { tone: 'warning', icon: 'arrow-up-circle', labelKey: 'exercise.missed' },
  wrong: { tone: 'danger', icon: 'close-circle', labelKey: 'exercise.wrong' },
};
