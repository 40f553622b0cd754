# The hadith collections and early histories that articles and supplications cite.
bukhari:
  en: Sahih al-Bukhari
  ar: صحيح البخاري
muslim:
  en: Sahih Muslim
  ar: صحيح مسلم
abu-dawud:
  en: Sunan Abi Dawud
  ar: سنن أبي داود
tirmidhi:
  en: Jami at-Tirmidhi
  ar: جامع الترمذي
nasai:
  en: Sunan an-Nasa’i
  ar: سنن النسائي
ibn-majah:
  en: Sunan Ibn Majah
  ar: سنن ابن ماجه
ahmad:
  en: Musnad Ahmad
  ar: مسند أحمد
hakim:
  en: Al-Hakim’s Mustadrak
  ar: مستدرك الحاكم
ibn-hibban:
  en: Sahih Ibn Hibban
  ar: صحيح ابن حبان
ibn-hisham:
  en: Ibn Hisham’s Sirah
  ar: سيرة ابن هشام
ibn-sad:
  en: Ibn Sa’d’s Tabaqat
  ar: طبقات ابن سعد
ibn-al-jawzi:
  en: Ibn al-Jawzi’s Sifat as-Safwah
  ar: صفة الصفوة لابن الجوزي
tabari:
  en: At-Tabari’s History
  ar: تاريخ الطبري
