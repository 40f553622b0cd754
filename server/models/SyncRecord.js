import { DataTypes } from 'sequelize';

export function defineModel(sequelize) {
  sequelize.define('SyncRecord', {
    userId: { type: DataTypes.UUID, primaryKey: true },
    collection: { type: DataTypes.STRING, primaryKey: true },
    key: { type: DataTypes.STRING, primaryKey: true },
    // "null" is a tombstone.
    valueJson: DataTypes.TEXT,
    updatedAtMs: DataTypes.BIGINT,
    // Increases with each of the account's writes. A device's cursor is the last one it received.
    sequence: DataTypes.BIGINT,
    // See `mergeChange` in domain/sync/serverMerge.js.
    clampedFingerprintsJson: DataTypes.TEXT,
  });
}
