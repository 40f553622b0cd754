export const RESTING_POSE = { tongue: 'rest', lips: 'open', softPalate: 'raised' };

/**
 * For each articulation point, in the units of anatomy.js: where it is (`position`), the centre of its
 * button (`label`), and how the mouth differs from RESTING_POSE while making it.
 */
export const POINT_LAYOUT = {
  1: { position: [273, 256], label: [150, 380], pose: { airSpace: 'mouthAndThroat' } },
  2: { position: [248, 364], label: [328, 364], pose: {} },
  3: { position: [276, 292], label: [328, 300], pose: { tongue: 'rootBack' } },
  4: { position: [275, 208], label: [328, 236], pose: { tongue: 'backNearUvula' } },
  5: { position: [251, 157], label: [328, 172], pose: { tongue: 'farBack' } },
  6: { position: [218, 142], label: [328, 108], pose: { tongue: 'back' } },
  7: { position: [172, 138], label: [280, -2], pose: { tongue: 'middle' } },
  8: { position: [186, 168], label: [74, 372], pose: { tongue: 'side' } },
  9: { position: [122, 157], label: [154, -2], pose: { tongue: 'tipOnGum' } },
  10: {
    position: [112, 163],
    label: [100, -2],
    pose: { tongue: 'tipOnGum', softPalate: 'lowered' },
  },
  11: { position: [132, 151], label: [208, -2], pose: { tongue: 'tipCurled' } },
  12: { position: [102, 171], label: [23, 44], pose: { tongue: 'tipOnRoots' } },
  13: { position: [101, 204], label: [23, 316], pose: { tongue: 'tipLow' } },
  14: { position: [90, 196], label: [23, 260], pose: { tongue: 'tipOut' } },
  15: { position: [84, 188], label: [23, 148], pose: { lips: 'onTeeth' } },
  16: { position: [69, 184], label: [23, 204], pose: { lips: 'closed' } },
  17: { position: [236, 96], label: [320, 48], pose: { airSpace: 'nose', softPalate: 'lowered' } },
};
