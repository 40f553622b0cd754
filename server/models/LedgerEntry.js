import { DataTypes } from 'sequelize';

/**
 * Append-only. A `charge` or a `refund` mirrors the processor. An `earning` and a `fee` divide a
 * charge between the tutor and the platform, and negative ones reverse that. A `payout` is money
 * sent to the tutor.
 */
export function defineModel(sequelize) {
  sequelize.define('LedgerEntry', {
    kind: DataTypes.STRING,
    tutorId: DataTypes.UUID,
    lessonId: DataTypes.UUID,
    amountMinor: DataTypes.BIGINT,
    currency: DataTypes.STRING,
    // YYYY-MM of the lesson or the payout, in the tutor's zone.
    month: DataTypes.STRING,
    reference: DataTypes.STRING,
    createdAt: DataTypes.DATE,
  });
}
