export const TEST_LOGINS = {
  parent: {
    email: 'parent@rehal.example',
    displayName: 'Sara Ahmed',
    tz: 'Europe/London',
    description: 'Parent of Maryam and Yusuf, in London',
  },
  tutor: {
    email: 'amina@rehal.example',
    displayName: 'Amina Hassan',
    tz: 'Africa/Cairo',
    description: 'Verified tutor, in Cairo',
  },
  student: {
    email: 'student@rehal.example',
    displayName: 'Omar Farouk',
    tz: 'America/New_York',
    description: 'Adult student with no lessons yet',
  },
  administrator: {
    email: 'admin@rehal.example',
    displayName: 'Rehal Team',
    tz: 'Europe/London',
    description: 'Administrator',
  },
};
