export const TEST_LOGINS = {
  parent: {
    email: 'parent@rehal.example',
    displayName: 'Sara Ahmed',
    description: 'Parent of Maryam and Yusuf, in London',
  },
  tutor: {
    email: 'amina@rehal.example',
    displayName: 'Amina Hassan',
    description: 'Verified tutor, in Cairo',
  },
  student: {
    email: 'student@rehal.example',
    displayName: 'Omar Farouk',
    description: 'Adult student with no lessons yet',
  },
  administrator: {
    email: 'admin@rehal.example',
    displayName: 'Rehal Team',
    description: 'Administrator',
  },
};
