export const ACCOUNT_POLICIES = {
  // The route exports the user in the form that GET /me has.
  User: ({ userId }) => ({
    erasedOnDeletion: [
      { where: { id: userId }, values: { email: null, displayName: null, tz: 'UTC' } },
    ],
  }),

  SignInCode: ({ email }) => ({ erasedOnDeletion: [{ where: { email } }] }),

  DeviceToken: ({ userId }) => ({
    exported: { where: { userId }, attributes: ['platform'] },
    erasedOnDeletion: [{ where: { userId } }],
  }),

  Session: ({ userId }) => ({
    exported: { where: { userId }, attributes: ['expiresAt'] },
    erasedOnDeletion: [{ where: { userId } }],
  }),

  // `exportPersonalData` adds these rows in the form that POST /sync has.
  SyncRecord: ({ userId }) => ({ erasedOnDeletion: [{ where: { userId } }] }),

  TutorProfile: ({ userId }) => ({
    exported: { where: { userId }, attributes: { exclude: ['searchName', 'slotsIndexedAt'] } },
    erasedOnDeletion: [{ where: { userId } }],
  }),

  SlotRun: ({ userId }) => ({ erasedOnDeletion: [{ where: { tutorId: userId } }] }),

  // Holds only an id and a date. The purge deletes the row as its last step.
  PendingPurge: () => ({}),
};
