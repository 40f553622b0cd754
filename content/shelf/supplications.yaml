# Supplications from hadith. One that is a verse of the Quran is a verse block in its article.

waking:
  title:
    en: On waking
    ar: عند الاستيقاظ
  arabic: الْحَمْدُ لِلَّهِ الَّذِي أَحْيَانَا بَعْدَ مَا أَمَاتَنَا، وَإِلَيْهِ النُّشُورُ
  transliteration: Al-ḥamdu lillāhil-ladhī aḥyānā baʿda mā amātanā, wa ilayhin-nushūr
  translation:
    en: Praise be to Allah, who has given us life after letting us die, and to Him we shall rise.
  books: [bukhari, muslim]

morning:
  title:
    en: In the morning
    ar: في الصباح
  arabic: اللَّهُمَّ بِكَ أَصْبَحْنَا، وَبِكَ أَمْسَيْنَا، وَبِكَ نَحْيَا، وَبِكَ نَمُوتُ، وَإِلَيْكَ النُّشُورُ
  transliteration: Allāhumma bika aṣbaḥnā, wa bika amsaynā, wa bika naḥyā, wa bika namūtu, wa ilaykan-nushūr
  translation:
    en: O Allah, through You we reach the morning and the evening, through You we live and die, and to You we shall rise.
  books: [abu-dawud, tirmidhi]

evening:
  title:
    en: In the evening
    ar: في المساء
  arabic: اللَّهُمَّ بِكَ أَمْسَيْنَا، وَبِكَ أَصْبَحْنَا، وَبِكَ نَحْيَا، وَبِكَ نَمُوتُ، وَإِلَيْكَ الْمَصِيرُ
  transliteration: Allāhumma bika amsaynā, wa bika aṣbaḥnā, wa bika naḥyā, wa bika namūtu, wa ilaykal-maṣīr
  translation:
    en: O Allah, through You we reach the evening and the morning, through You we live and die, and with You our journey ends.
  books: [tirmidhi, ibn-majah]

forgiveness:
  title:
    en: The best way to ask forgiveness
    ar: سيد الاستغفار
  arabic: اللَّهُمَّ أَنْتَ رَبِّي لَا إِلَهَ إِلَّا أَنْتَ، خَلَقْتَنِي وَأَنَا عَبْدُكَ، وَأَنَا عَلَى عَهْدِكَ وَوَعْدِكَ مَا اسْتَطَعْتُ، أَعُوذُ بِكَ مِنْ شَرِّ مَا صَنَعْتُ، أَبُوءُ لَكَ بِنِعْمَتِكَ عَلَيَّ، وَأَبُوءُ بِذَنْبِي، فَاغْفِرْ لِي، فَإِنَّهُ لَا يَغْفِرُ الذُّنُوبَ إِلَّا أَنْتَ
  transliteration: Allāhumma anta rabbī lā ilāha illā ant, khalaqtanī wa ana ʿabduk, wa ana ʿalā ʿahdika wa waʿdika mastaṭaʿt, aʿūdhu bika min sharri mā ṣanaʿt, abūʾu laka biniʿmatika ʿalayya, wa abūʾu bidhanbī, faghfir lī, fa-innahu lā yaghfirudh-dhunūba illā ant
  translation:
    en: O Allah, You are my Lord, and there is no god but You. You made me and I am Your servant, and I keep my promise to You as well as I can. I seek Your protection from the wrong I have done. I admit Your kindness to me and I admit my sin, so forgive me, for only You forgive sins.
  books: [bukhari]

protection:
  title:
    en: For protection from harm
    ar: للحفظ من كل ضرر
  arabic: بِسْمِ اللَّهِ الَّذِي لَا يَضُرُّ مَعَ اسْمِهِ شَيْءٌ فِي الْأَرْضِ وَلَا فِي السَّمَاءِ، وَهُوَ السَّمِيعُ الْعَلِيمُ
  transliteration: Bismillāhil-ladhī lā yaḍurru maʿasmihi shayʾun fil-arḍi wa lā fis-samāʾ, wa huwas-samīʿul-ʿalīm
  translation:
    en: In the name of Allah, with whose name nothing on earth or in the sky can do harm. He hears all and knows all.
  repeatCount: 3
  books: [abu-dawud, tirmidhi]

ever-living:
  title:
    en: For help with everything
    ar: لصلاح الشأن كله
  arabic: يَا حَيُّ يَا قَيُّومُ، بِرَحْمَتِكَ أَسْتَغِيثُ، أَصْلِحْ لِي شَأْنِي كُلَّهُ، وَلَا تَكِلْنِي إِلَى نَفْسِي طَرْفَةَ عَيْنٍ
  transliteration: Yā ḥayyu yā qayyūm, biraḥmatika astaghīth, aṣliḥ lī shaʾnī kullah, wa lā takilnī ilā nafsī ṭarfata ʿayn
  translation:
    en: O Living One, O Sustainer of all, I call on Your mercy. Put all my affairs right, and do not leave me to myself for the blink of an eye.
  books: [hakim]

perfect-words:
  title:
    en: As night comes
    ar: إذا أقبل الليل
  arabic: أَعُوذُ بِكَلِمَاتِ اللَّهِ التَّامَّاتِ مِنْ شَرِّ مَا خَلَقَ
  transliteration: Aʿūdhu bikalimātillāhit-tāmmāti min sharri mā khalaq
  translation:
    en: I seek protection in the perfect words of Allah from any harm in what He has created.
  repeatCount: 3
  books: [tirmidhi, ahmad]

sleeping:
  title:
    en: On lying down
    ar: عند النوم
  arabic: بِاسْمِكَ اللَّهُمَّ أَمُوتُ وَأَحْيَا
  transliteration: Bismikallāhumma amūtu wa aḥyā
  translation:
    en: In Your name, O Allah, I die and I live.
  books: [bukhari]

resting:
  title:
    en: For safety through the night
    ar: للحفظ في الليل
  arabic: بِاسْمِكَ رَبِّي وَضَعْتُ جَنْبِي، وَبِكَ أَرْفَعُهُ، فَإِنْ أَمْسَكْتَ نَفْسِي فَارْحَمْهَا، وَإِنْ أَرْسَلْتَهَا فَاحْفَظْهَا بِمَا تَحْفَظُ بِهِ عِبَادَكَ الصَّالِحِينَ
  transliteration: Bismika rabbī waḍaʿtu janbī, wa bika arfaʿuh, fa-in amsakta nafsī farḥamhā, wa in arsaltahā faḥfaẓhā bimā taḥfaẓu bihi ʿibādakaṣ-ṣāliḥīn
  translation:
    en: In Your name, my Lord, I lie down, and through You I rise. If You keep my soul, have mercy on it. If You send it back, guard it as You guard Your righteous servants.
  books: [bukhari, tirmidhi]

istighfar:
  title:
    en: Straight after the prayer
    ar: عقب السلام
  arabic: أَسْتَغْفِرُ اللَّهَ
  transliteration: Astaghfirullāh
  translation:
    en: I ask Allah to forgive me.
  repeatCount: 3
  books: [muslim]

peace:
  title:
    en: Asking for peace
    ar: الثناء بعد الصلاة
  arabic: اللَّهُمَّ أَنْتَ السَّلَامُ، وَمِنْكَ السَّلَامُ، تَبَارَكْتَ يَا ذَا الْجَلَالِ وَالْإِكْرَامِ
  transliteration: Allāhumma antas-salām, wa minkas-salām, tabārakta yā dhal-jalāli wal-ikrām
  translation:
    en: O Allah, You are Peace, and peace comes from You. Blessed are You, Lord of majesty and honour.
  books: [muslim, abu-dawud]

tasbih:
  title:
    en: Glorifying Allah
    ar: التسبيح
  arabic: سُبْحَانَ اللَّهِ، وَالْحَمْدُ لِلَّهِ، وَاللَّهُ أَكْبَرُ
  transliteration: Subḥānallāh, wal-ḥamdu lillāh, wallāhu akbar
  translation:
    en: Glory be to Allah, praise be to Allah, and Allah is the greatest.
  repeatCount: 33
  books: [muslim]

help-to-worship:
  title:
    en: For help in worship
    ar: طلب العون على العبادة
  arabic: اللَّهُمَّ أَعِنِّي عَلَى ذِكْرِكَ، وَشُكْرِكَ، وَحُسْنِ عِبَادَتِكَ
  transliteration: Allāhumma aʿinnī ʿalā dhikrika, wa shukrika, wa ḥusni ʿibādatik
  translation:
    en: O Allah, help me to remember You, to thank You and to worship You well.
  books: [abu-dawud, nasai]

knowledge:
  title:
    en: After Fajr
    ar: بعد صلاة الفجر
  arabic: اللَّهُمَّ إِنِّي أَسْأَلُكَ عِلْمًا نَافِعًا، وَرِزْقًا طَيِّبًا، وَعَمَلًا مُتَقَبَّلًا
  transliteration: Allāhumma innī asʾaluka ʿilman nāfiʿā, wa rizqan ṭayyibā, wa ʿamalan mutaqabbalā
  translation:
    en: O Allah, I ask You for useful knowledge, wholesome provision and deeds that You accept.
  books: [ibn-majah]

before-eating:
  title:
    en: Before eating
    ar: قبل الطعام
  arabic: بِسْمِ اللَّهِ
  transliteration: Bismillāh
  translation:
    en: In the name of Allah.
  books: [abu-dawud, tirmidhi]

after-eating:
  title:
    en: After eating
    ar: بعد الطعام
  arabic: الْحَمْدُ لِلَّهِ الَّذِي أَطْعَمَنِي هَذَا وَرَزَقَنِيهِ مِنْ غَيْرِ حَوْلٍ مِنِّي وَلَا قُوَّةٍ
  transliteration: Al-ḥamdu lillāhil-ladhī aṭʿamanī hādhā wa razaqanīhi min ghayri ḥawlin minnī wa lā quwwah
  translation:
    en: Praise be to Allah, who fed me this and provided it for me through no power or strength of mine.
  books: [abu-dawud, tirmidhi]

breaking-fast:
  title:
    en: On breaking a fast
    ar: عند الإفطار
  arabic: ذَهَبَ الظَّمَأُ، وَابْتَلَّتِ الْعُرُوقُ، وَثَبَتَ الْأَجْرُ إِنْ شَاءَ اللَّهُ
  transliteration: Dhahabaẓ-ẓamaʾu, wabtallatil-ʿurūqu, wa thabatal-ajru in shāʾallāh
  translation:
    en: The thirst has gone, the veins are refreshed and the reward is sure, if Allah wills.
  books: [abu-dawud]

entering-toilet:
  title:
    en: Before entering the toilet
    ar: قبل دخول الخلاء
  arabic: اللَّهُمَّ إِنِّي أَعُوذُ بِكَ مِنَ الْخُبْثِ وَالْخَبَائِثِ
  transliteration: Allāhumma innī aʿūdhu bika minal-khubthi wal-khabāʾith
  translation:
    en: O Allah, I seek Your protection from all that is foul and evil.
  books: [bukhari, muslim]

leaving-toilet:
  title:
    en: After leaving the toilet
    ar: بعد الخروج من الخلاء
  arabic: غُفْرَانَكَ
  transliteration: Ghufrānak
  translation:
    en: I ask Your forgiveness.
  books: [abu-dawud, tirmidhi]

leaving-home:
  title:
    en: On leaving home
    ar: عند الخروج من البيت
  arabic: بِسْمِ اللَّهِ، تَوَكَّلْتُ عَلَى اللَّهِ، وَلَا حَوْلَ وَلَا قُوَّةَ إِلَّا بِاللَّهِ
  transliteration: Bismillāh, tawakkaltu ʿalallāh, wa lā ḥawla wa lā quwwata illā billāh
  translation:
    en: In the name of Allah. I put my trust in Allah. There is no power or strength except through Allah.
  books: [abu-dawud, tirmidhi]

entering-home:
  title:
    en: On coming home
    ar: عند دخول البيت
  arabic: بِسْمِ اللَّهِ وَلَجْنَا، وَبِسْمِ اللَّهِ خَرَجْنَا، وَعَلَى اللَّهِ رَبِّنَا تَوَكَّلْنَا
  transliteration: Bismillāhi walajnā, wa bismillāhi kharajnā, wa ʿalallāhi rabbinā tawakkalnā
  translation:
    en: In the name of Allah we come in, in the name of Allah we go out, and in Allah our Lord we trust.
  books: [abu-dawud]

after-adhan:
  title:
    en: After the call to prayer
    ar: بعد الأذان
  arabic: اللَّهُمَّ رَبَّ هَذِهِ الدَّعْوَةِ التَّامَّةِ، وَالصَّلَاةِ الْقَائِمَةِ، آتِ مُحَمَّدًا الْوَسِيلَةَ وَالْفَضِيلَةَ، وَابْعَثْهُ مَقَامًا مَحْمُودًا الَّذِي وَعَدْتَهُ
  transliteration: Allāhumma rabba hādhihid-daʿwatit-tāmmah, waṣ-ṣalātil-qāʾimah, āti Muḥammadanil-wasīlata wal-faḍīlah, wabʿathhu maqāman maḥmūdanil-ladhī waʿadtah
  translation:
    en: O Allah, Lord of this perfect call and of the prayer about to begin, grant Muhammad the highest rank and honour, and raise him to the praised station that You promised him.
  books: [bukhari]

entering-mosque:
  title:
    en: On entering the mosque
    ar: عند دخول المسجد
  arabic: اللَّهُمَّ افْتَحْ لِي أَبْوَابَ رَحْمَتِكَ
  transliteration: Allāhummaftaḥ lī abwāba raḥmatik
  translation:
    en: O Allah, open the doors of Your mercy for me.
  books: [muslim]

leaving-mosque:
  title:
    en: On leaving the mosque
    ar: عند الخروج من المسجد
  arabic: اللَّهُمَّ إِنِّي أَسْأَلُكَ مِنْ فَضْلِكَ
  transliteration: Allāhumma innī asʾaluka min faḍlik
  translation:
    en: O Allah, I ask You for some of Your bounty.
  books: [muslim]

worry:
  title:
    en: When worried or sad
    ar: عند الهم والحزن
  arabic: اللَّهُمَّ إِنِّي أَعُوذُ بِكَ مِنَ الْهَمِّ وَالْحَزَنِ، وَالْعَجْزِ وَالْكَسَلِ، وَالْبُخْلِ وَالْجُبْنِ، وَضَلَعِ الدَّيْنِ وَغَلَبَةِ الرِّجَالِ
  transliteration: Allāhumma innī aʿūdhu bika minal-hammi wal-ḥazan, wal-ʿajzi wal-kasal, wal-bukhli wal-jubn, wa ḍalaʿid-dayni wa ghalabatir-rijāl
  translation:
    en: O Allah, I seek Your protection from worry and sorrow, from helplessness and laziness, from meanness and cowardice, from the weight of debt and from being overpowered by others.
  books: [bukhari]

difficulty:
  title:
    en: When something is hard
    ar: إذا صعب عليك أمر
  arabic: اللَّهُمَّ لَا سَهْلَ إِلَّا مَا جَعَلْتَهُ سَهْلًا، وَأَنْتَ تَجْعَلُ الْحَزْنَ إِذَا شِئْتَ سَهْلًا
  transliteration: Allāhumma lā sahla illā mā jaʿaltahu sahlā, wa anta tajʿalul-ḥazna idhā shiʾta sahlā
  translation:
    en: O Allah, nothing is easy unless You make it easy, and when You wish, You make rough ground smooth.
  books: [ibn-hibban]

anger:
  title:
    en: When angry
    ar: عند الغضب
  arabic: أَعُوذُ بِاللَّهِ مِنَ الشَّيْطَانِ الرَّجِيمِ
  transliteration: Aʿūdhu billāhi minash-shayṭānir-rajīm
  translation:
    en: I seek Allah’s protection from Satan, the outcast.
  books: [bukhari, muslim]

visiting-sick:
  title:
    en: To someone who is ill
    ar: عند زيارة المريض
  arabic: لَا بَأْسَ، طَهُورٌ إِنْ شَاءَ اللَّهُ
  transliteration: Lā baʾs, ṭahūrun in shāʾallāh
  translation:
    en: May it do you no harm. It will purify you, if Allah wills.
  books: [bukhari]

thanking:
  title:
    en: To someone who has helped you
    ar: لمن صنع إليك معروفًا
  arabic: جَزَاكَ اللَّهُ خَيْرًا
  transliteration: Jazākallāhu khayrā
  translation:
    en: May Allah reward you with good.
  books: [tirmidhi]

rain:
  title:
    en: When it rains
    ar: عند نزول المطر
  arabic: اللَّهُمَّ صَيِّبًا نَافِعًا
  transliteration: Allāhumma ṣayyiban nāfiʿā
  translation:
    en: O Allah, make it a rain that does good.
  books: [bukhari]

gathering:
  title:
    en: At the end of a lesson or a gathering
    ar: في ختام الدرس أو المجلس
  arabic: سُبْحَانَكَ اللَّهُمَّ وَبِحَمْدِكَ، أَشْهَدُ أَنْ لَا إِلَهَ إِلَّا أَنْتَ، أَسْتَغْفِرُكَ وَأَتُوبُ إِلَيْكَ
  transliteration: Subḥānakallāhumma wa biḥamdik, ashhadu an lā ilāha illā ant, astaghfiruka wa atūbu ilayk
  translation:
    en: Glory and praise be to You, O Allah. I bear witness that there is no god but You. I ask Your forgiveness and turn back to You.
  books: [abu-dawud, tirmidhi]

farewell:
  title:
    en: To those you leave behind
    ar: دعاء المسافر لأهله
  arabic: أَسْتَوْدِعُكُمُ اللَّهَ الَّذِي لَا تَضِيعُ وَدَائِعُهُ
  transliteration: Astawdiʿukumullāhal-ladhī lā taḍīʿu wadāʾiʿuh
  translation:
    en: I leave you in the care of Allah, with whom nothing entrusted is ever lost.
  books: [ahmad, ibn-majah]

before-ablution:
  title:
    en: As you begin
    ar: عند البدء
  arabic: بِسْمِ اللَّهِ
  transliteration: Bismillāh
  translation:
    en: In the name of Allah.
  books: [abu-dawud, ibn-majah]

after-ablution:
  title:
    en: After ablution
    ar: بعد الوضوء
  arabic: أَشْهَدُ أَنْ لَا إِلَهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ، وَأَشْهَدُ أَنَّ مُحَمَّدًا عَبْدُهُ وَرَسُولُهُ
  transliteration: Ashhadu an lā ilāha illallāhu waḥdahu lā sharīka lah, wa ashhadu anna Muḥammadan ʿabduhu wa rasūluh
  translation:
    en: I bear witness that there is no god but Allah alone, with no partner, and that Muhammad is His servant and messenger.
  books: [muslim]

takbir:
  title:
    en: The takbir
    ar: التكبير
  arabic: اللَّهُ أَكْبَرُ
  transliteration: Allāhu akbar
  translation:
    en: Allah is the greatest.
  books: [bukhari]

opening:
  title:
    en: The opening praise
    ar: دعاء الاستفتاح
  arabic: سُبْحَانَكَ اللَّهُمَّ وَبِحَمْدِكَ، وَتَبَارَكَ اسْمُكَ، وَتَعَالَى جَدُّكَ، وَلَا إِلَهَ غَيْرُكَ
  transliteration: Subḥānakallāhumma wa biḥamdik, wa tabārakasmuk, wa taʿālā jadduk, wa lā ilāha ghayruk
  translation:
    en: Glory and praise be to You, O Allah. Blessed is Your name and high is Your majesty, and there is no god besides You.
  books: [abu-dawud, tirmidhi]

bowing:
  title:
    en: While bowing
    ar: في الركوع
  arabic: سُبْحَانَ رَبِّيَ الْعَظِيمِ
  transliteration: Subḥāna rabbiyal-ʿaẓīm
  translation:
    en: Glory be to my Lord, the Magnificent.
  repeatCount: 3
  books: [abu-dawud, tirmidhi]

rising:
  title:
    en: As you rise
    ar: عند الرفع
  arabic: سَمِعَ اللَّهُ لِمَنْ حَمِدَهُ
  transliteration: Samiʿallāhu liman ḥamidah
  translation:
    en: Allah hears the one who praises Him.
  books: [bukhari]

upright:
  title:
    en: Once you are upright
    ar: بعد الاعتدال
  arabic: رَبَّنَا وَلَكَ الْحَمْدُ
  transliteration: Rabbanā wa lakal-ḥamd
  translation:
    en: Our Lord, all praise is Yours.
  books: [bukhari]

prostrating:
  title:
    en: While prostrating
    ar: في السجود
  arabic: سُبْحَانَ رَبِّيَ الْأَعْلَى
  transliteration: Subḥāna rabbiyal-aʿlā
  translation:
    en: Glory be to my Lord, the Most High.
  repeatCount: 3
  books: [abu-dawud, tirmidhi]

sitting:
  title:
    en: Between the prostrations
    ar: بين السجدتين
  arabic: رَبِّ اغْفِرْ لِي، رَبِّ اغْفِرْ لِي
  transliteration: Rabbighfir lī, rabbighfir lī
  translation:
    en: My Lord, forgive me. My Lord, forgive me.
  books: [abu-dawud, ibn-majah]

tashahhud:
  title:
    en: The tashahhud
    ar: التشهد
  arabic: التَّحِيَّاتُ لِلَّهِ وَالصَّلَوَاتُ وَالطَّيِّبَاتُ، السَّلَامُ عَلَيْكَ أَيُّهَا النَّبِيُّ وَرَحْمَةُ اللَّهِ وَبَرَكَاتُهُ، السَّلَامُ عَلَيْنَا وَعَلَى عِبَادِ اللَّهِ الصَّالِحِينَ، أَشْهَدُ أَنْ لَا إِلَهَ إِلَّا اللَّهُ، وَأَشْهَدُ أَنَّ مُحَمَّدًا عَبْدُهُ وَرَسُولُهُ
  transliteration: At-taḥiyyātu lillāhi waṣ-ṣalawātu waṭ-ṭayyibāt, as-salāmu ʿalayka ayyuhan-nabiyyu wa raḥmatullāhi wa barakātuh, as-salāmu ʿalaynā wa ʿalā ʿibādillāhiṣ-ṣāliḥīn, ashhadu an lā ilāha illallāh, wa ashhadu anna Muḥammadan ʿabduhu wa rasūluh
  translation:
    en: All greetings, prayers and good things belong to Allah. Peace be upon you, O Prophet, with the mercy and blessings of Allah. Peace be upon us and upon Allah’s righteous servants. I bear witness that there is no god but Allah, and that Muhammad is His servant and messenger.
  books: [bukhari, muslim]

blessings:
  title:
    en: Blessings on the Prophet ﷺ
    ar: الصلاة الإبراهيمية
  arabic: اللَّهُمَّ صَلِّ عَلَى مُحَمَّدٍ وَعَلَى آلِ مُحَمَّدٍ، كَمَا صَلَّيْتَ عَلَى إِبْرَاهِيمَ وَعَلَى آلِ إِبْرَاهِيمَ، إِنَّكَ حَمِيدٌ مَجِيدٌ، اللَّهُمَّ بَارِكْ عَلَى مُحَمَّدٍ وَعَلَى آلِ مُحَمَّدٍ، كَمَا بَارَكْتَ عَلَى إِبْرَاهِيمَ وَعَلَى آلِ إِبْرَاهِيمَ، إِنَّكَ حَمِيدٌ مَجِيدٌ
  transliteration: Allāhumma ṣalli ʿalā Muḥammadin wa ʿalā āli Muḥammad, kamā ṣallayta ʿalā Ibrāhīma wa ʿalā āli Ibrāhīm, innaka ḥamīdun majīd. Allāhumma bārik ʿalā Muḥammadin wa ʿalā āli Muḥammad, kamā bārakta ʿalā Ibrāhīma wa ʿalā āli Ibrāhīm, innaka ḥamīdun majīd
  translation:
    en: O Allah, honour Muhammad and his family as You honoured Ibrahim and his family. You are worthy of all praise and glory. O Allah, bless Muhammad and his family as You blessed Ibrahim and his family. You are worthy of all praise and glory.
  books: [bukhari]

salam:
  title:
    en: To each side
    ar: عن اليمين وعن اليسار
  arabic: السَّلَامُ عَلَيْكُمْ وَرَحْمَةُ اللَّهِ
  transliteration: As-salāmu ʿalaykum wa raḥmatullāh
  translation:
    en: Peace be upon you, and the mercy of Allah.
  books: [abu-dawud, tirmidhi]

talbiyah:
  title:
    en: The talbiyah
    ar: التلبية
  arabic: لَبَّيْكَ اللَّهُمَّ لَبَّيْكَ، لَبَّيْكَ لَا شَرِيكَ لَكَ لَبَّيْكَ، إِنَّ الْحَمْدَ وَالنِّعْمَةَ لَكَ وَالْمُلْكَ، لَا شَرِيكَ لَكَ
  transliteration: Labbaykallāhumma labbayk, labbayka lā sharīka laka labbayk, innal-ḥamda wan-niʿmata laka wal-mulk, lā sharīka lak
  translation:
    en: Here I am, O Allah, here I am. Here I am, You have no partner, here I am. All praise, all blessings and all power are Yours. You have no partner.
  books: [bukhari, muslim]

safa:
  title:
    en: On Safa and on Marwah
    ar: على الصفا والمروة
  arabic: لَا إِلَهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ، لَهُ الْمُلْكُ وَلَهُ الْحَمْدُ، وَهُوَ عَلَى كُلِّ شَيْءٍ قَدِيرٌ، لَا إِلَهَ إِلَّا اللَّهُ وَحْدَهُ، أَنْجَزَ وَعْدَهُ، وَنَصَرَ عَبْدَهُ، وَهَزَمَ الْأَحْزَابَ وَحْدَهُ
  transliteration: Lā ilāha illallāhu waḥdahu lā sharīka lah, lahul-mulku wa lahul-ḥamd, wa huwa ʿalā kulli shayʾin qadīr. Lā ilāha illallāhu waḥdah, anjaza waʿdah, wa naṣara ʿabdah, wa hazamal-aḥzāba waḥdah
  translation:
    en: There is no god but Allah alone, with no partner. The kingdom and the praise are His, and He can do all things. There is no god but Allah alone. He kept His promise, helped His servant and alone defeated the armies.
  repeatCount: 3
  books: [muslim]

arafah:
  title:
    en: On the Day of Arafah
    ar: دعاء يوم عرفة
  arabic: لَا إِلَهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ، لَهُ الْمُلْكُ وَلَهُ الْحَمْدُ، وَهُوَ عَلَى كُلِّ شَيْءٍ قَدِيرٌ
  transliteration: Lā ilāha illallāhu waḥdahu lā sharīka lah, lahul-mulku wa lahul-ḥamd, wa huwa ʿalā kulli shayʾin qadīr
  translation:
    en: There is no god but Allah alone, with no partner. The kingdom and the praise are His, and He can do all things.
  books: [tirmidhi]
