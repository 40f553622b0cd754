/** Two labels of one account name the same learner when their keys are equal. */
export function getLearnerLabelKey(label) {
  return label.normalize('NFKC').toLowerCase().replace(/\s/g, '');
}
