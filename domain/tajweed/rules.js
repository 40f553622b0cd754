// The rules of the riwayah of Hafs, by the path of ash-Shatibiyyah.

const NUN_SAKINAH = { family: 'nun_sakinah', category: 'ghunnah', unitId: 'nun-sakinah' };
const MIM_SAKINAH = { family: 'mim_sakinah', category: 'ghunnah', unitId: 'mim-sakinah' };
const GHUNNAH = { family: 'ghunnah', category: 'ghunnah', unitId: 'ghunnah' };
const QALQALAH = { family: 'qalqalah', category: 'sifah', unitId: 'qalqalah' };
const MADD = { family: 'madd', category: 'madd', unitId: 'madd' };
const TAFKHIM = { family: 'tafkhim', category: 'sifah', unitId: 'heavy-and-light' };
const ASSIMILATION = { family: 'assimilation', category: 'harakah', unitId: 'assimilation' };
const SILENT = { family: 'silent', category: 'harakah', unitId: 'hamzat-al-wasl' };

/**
 * `category` is the correction category of a mistake in the rule, and `unitId` the course unit
 * that teaches it. A rule without a `colorGroup` is the plain way to read its letter, so it keeps
 * the text colour. `counts` lists the permitted lengths of a madd, in vowel counts.
 */
export const TAJWEED_RULES = {
  izhar: NUN_SAKINAH,
  izhar_mutlaq: NUN_SAKINAH,
  idgham_ghunnah: { ...NUN_SAKINAH, colorGroup: 'ghunnah' },
  idgham_no_ghunnah: { ...NUN_SAKINAH, colorGroup: 'silent' },
  iqlab: { ...NUN_SAKINAH, colorGroup: 'ghunnah' },
  ikhfa: { ...NUN_SAKINAH, colorGroup: 'ghunnah' },
  izhar_shafawi: MIM_SAKINAH,
  idgham_shafawi: { ...MIM_SAKINAH, colorGroup: 'ghunnah' },
  ikhfa_shafawi: { ...MIM_SAKINAH, colorGroup: 'ghunnah' },
  ghunnah: { ...GHUNNAH, colorGroup: 'ghunnah' },
  qalqalah: { ...QALQALAH, colorGroup: 'qalqalah' },
  madd_tabii: { ...MADD, counts: [2] },
  madd_muttasil: { ...MADD, colorGroup: 'longMadd', counts: [4, 5] },
  madd_munfasil: { ...MADD, colorGroup: 'longMadd', counts: [4, 5] },
  madd_silah: { ...MADD, counts: [2] },
  madd_badal: { ...MADD, counts: [2] },
  madd_iwad: { ...MADD, counts: [2] },
  madd_lin: { ...MADD, colorGroup: 'stopMadd', counts: [2, 4, 6] },
  madd_arid: { ...MADD, colorGroup: 'stopMadd', counts: [2, 4, 6] },
  madd_lazim: { ...MADD, colorGroup: 'longestMadd', counts: [6] },
  tafkhim_istila: { ...TAFKHIM, colorGroup: 'heavy' },
  tafkhim_ra: { ...TAFKHIM, colorGroup: 'heavy' },
  tarqiq_ra: TAFKHIM,
  tafkhim_lam: { ...TAFKHIM, colorGroup: 'heavy' },
  tarqiq_lam: TAFKHIM,
  idgham_mutamathilayn: { ...ASSIMILATION, colorGroup: 'silent' },
  idgham_mutajanisayn: { ...ASSIMILATION, colorGroup: 'silent' },
  idgham_mutaqaribayn: { ...ASSIMILATION, colorGroup: 'silent' },
  lam_shamsiyyah: { ...ASSIMILATION, colorGroup: 'silent' },
  hamzat_wasl: { ...SILENT, colorGroup: 'silent' },
  silent_letter: { ...SILENT, colorGroup: 'silent' },
};

export const TAJWEED_RULE_IDS = Object.keys(TAJWEED_RULES);

const UNCOLORED = { colorGroup: undefined };

// Causes that change how their rule sounds, keyed by "ruleId/cause".
const RULE_VARIANTS = {
  'madd_silah/before_hamzah': { colorGroup: 'longMadd', counts: [4, 5] },
  'madd_lazim/opening_ayn': { counts: [4, 6] },
  'hamzat_wasl/start_fathah': UNCOLORED,
  'hamzat_wasl/start_dammah': UNCOLORED,
  'hamzat_wasl/start_kasrah': UNCOLORED,
  'idgham_mutajanisayn/incomplete': UNCOLORED,
  'idgham_mutamathilayn/name_of_allah': UNCOLORED,
  // These two are sounded by a reader who pauses on the word.
  'silent_letter/tanwin_alif': UNCOLORED,
  'silent_letter/before_wasl': UNCOLORED,
};

/** Returns the entry of TAJWEED_RULES as it applies to one occurrence. */
export function getAppliedRule({ ruleId, cause }) {
  return { ...TAJWEED_RULES[ruleId], ...RULE_VARIANTS[`${ruleId}/${cause}`] };
}
