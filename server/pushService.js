/** The PushService without a vendor: it stores device tokens and sends nothing. */
export function createPushService(database) {
  const { DeviceToken } = database.models;
  return {
    /** A session has one token, and a token belongs to the session that registered it last. */
    registerToken: ({ userId, sessionTokenHash, token, platform }) =>
      database.runTransaction(async (transaction) => {
        await DeviceToken.destroy({ where: { sessionTokenHash }, transaction });
        await DeviceToken.upsert({ userId, sessionTokenHash, token, platform }, { transaction });
      }),

    /** A vendor's adapter sends `{ userId, title, body, data }` to each token of that user. */
    async sendNotification() {},
  };
}
