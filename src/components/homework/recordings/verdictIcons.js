// "submitted" stands for a recording that has no verdict yet.
export const VERDICT_ICONS = {
  submitted: { icon: 'time-outline', tone: 'audio' },
  accepted: { icon: 'checkmark', tone: 'primary' },
  repeat: { icon: 'refresh', tone: 'warning' },
};
