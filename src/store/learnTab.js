import { createAccountStore } from './persistence';

// `prefersTeaching` applies only to an account with the tutor role. `learners` is a copy of the
// server's list, so that a family can switch between its learners without a connection.
export const useLearnTabStore = createAccountStore('learnTab', {
  prefersTeaching: true,
  learners: [],
});

export function setPrefersTeaching(prefersTeaching) {
  useLearnTabStore.setState({ prefersTeaching });
}
