import { DataTypes } from 'sequelize';

/** A capture or a refund, stored before the processor is called. Its id is the idempotency key. */
export function defineModel(sequelize) {
  sequelize.define('PaymentOperation', {
    id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
    kind: DataTypes.STRING,
    // pending, then the status in the processor's reply.
    status: { type: DataTypes.STRING, defaultValue: 'pending' },
    lessonId: DataTypes.UUID,
    amountMinor: DataTypes.BIGINT,
    attemptCount: { type: DataTypes.INTEGER, defaultValue: 0 },
    // Null once the processor has replied.
    nextAttemptAt: DataTypes.DATE,
  });
}

export function defineAssociations({ Booking, PaymentOperation }) {
  PaymentOperation.belongsTo(Booking, { as: 'booking', foreignKey: 'bookingId' });
}
