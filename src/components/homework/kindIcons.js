export const KIND_ICONS = {
  record: { icon: 'mic-outline', tone: 'primary' },
  listen: { icon: 'headset-outline', tone: 'audio' },
  practise: { icon: 'repeat', tone: 'accent' },
  memorize: { icon: 'ribbon-outline', tone: 'primary' },
  unit: { icon: 'school-outline', tone: 'accent' },
};
