import { DataTypes } from 'sequelize';

/** One checkout, for one lesson or its weekly repeats. */
export function defineModel(sequelize) {
  sequelize.define('Booking', {
    id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
    studentId: DataTypes.UUID,
    // pending_payment, confirmed or expired.
    state: DataTypes.STRING,
    amountMinor: DataTypes.BIGINT,
    currency: DataTypes.STRING,
    lessonCount: DataTypes.INTEGER,
    idempotencyKey: DataTypes.STRING,
    requestHash: DataTypes.STRING,
    paymentId: DataTypes.STRING,
    // Both are null unless the state is pending_payment.
    checkoutUrl: DataTypes.TEXT,
    expiresAt: DataTypes.DATE,
    paidAt: DataTypes.DATE,
    createdAt: DataTypes.DATE,
  });
}
