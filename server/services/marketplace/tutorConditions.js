import { normalizeSearchText } from '@rehal/domain/textInput';
import { cast, col, Op, where } from 'sequelize';

function matchListItem(columnName, item) {
  return where(cast(col(columnName), 'text'), Op.like, `%"${item}"%`);
}

/** Each word must occur in the name. Normalizing removes the wildcards of LIKE. */
export function matchTutorName(search) {
  const words = normalizeSearchText(search).split(' ');
  return { searchName: { [Op.and]: words.map((word) => ({ [Op.substring]: word })) } };
}

function matchPrice({ currency, minPriceMinor = 0, maxPriceMinor = Number.MAX_SAFE_INTEGER }) {
  return {
    rate30Minor: { [Op.between]: [minPriceMinor, maxPriceMinor] },
    // A free lesson is free in every currency.
    [Op.or]: [{ currency }, { rate30Minor: 0 }],
  };
}

export function listProfileConditions(filters) {
  const { search, language, speciality = [], gender, verified, offersTrial, currency } = filters;
  return [
    { active: true, isSuspended: false },
    search && matchTutorName(search),
    language && { [Op.or]: language.map((code) => matchListItem('languages', code)) },
    ...speciality.map((name) => matchListItem('specialities', name)),
    gender && { gender },
    verified && { isVerified: true },
    offersTrial && { offersTrial },
    currency && matchPrice(filters),
  ].filter(Boolean);
}
