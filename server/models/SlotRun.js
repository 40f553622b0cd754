import { DataTypes } from 'sequelize';

/** Consecutive open starts of a tutor's shortest lesson. Derived data, read only by browsing. */
export function defineModel(sequelize) {
  sequelize.define('SlotRun', {
    tutorId: DataTypes.UUID,
    firstStartMs: DataTypes.BIGINT,
    lastStartMs: DataTypes.BIGINT,
    minNoticeMinutes: DataTypes.INTEGER,
  });
}
