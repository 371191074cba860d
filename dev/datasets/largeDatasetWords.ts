function splitList(text: string): string[] {
  return text.split('|');
}

export interface NameGroup {
  givenNames: string[];
  familyNames: string[];
  /** Chinese, Japanese and Korean names start with the family name and have no space. */
  isFamilyNameFirst?: boolean;
}

export const LATIN_NAMES: NameGroup = {
  givenNames: splitList(
    'Aaliyah|Adam|Agnieszka|Aisha|Alejandro|Amara|Amélie|Anders|Anna|Arjun|Astrid|Beatriz|Ben|Björn|' +
      'Camille|Carlos|Chidi|Chloé|Clara|Daniel|Darius|Diego|Elena|Elif|Emeka|Emma|Farah|Felix|Finn|' +
      'François|Gabriel|Giulia|Grace|Hana|Hugo|Ian|Inês|Ingrid|Isabel|Jamal|James|João|José|Julia|Kai|' +
      'Kenji|Kwame|Lars|Leila|Liam|Lucía|Łukasz|Mara|Marco|Maria|Mei|Miguel|Nadia|Niamh|Noah|Olga|' +
      'Omar|Oscar|Paolo|Priya|Quentin|Rafael|Rosa|Ruth|Sam|Siobhán|Sofia|Søren|Tariq|Thảo|Tomás|Uma|' +
      'Valentina|Victor|Wanjiru|William|Ximena|Yara|Yusuf|Zainab|Zoë',
  ),
  familyNames: splitList(
    'Abbott|Adeyemi|Almeida|Andersson|Baker|Bauer|Bianchi|Brown|Campbell|Castro|Chen|Cohen|Costa|' +
      'Dąbrowski|de Vries|Demir|Díaz|Dubois|Dvořák|Edwards|Eriksen|Fernández|Fischer|Fraser|García|' +
      'Gupta|Haddad|Hansen|Horváth|Hughes|Ibrahim|Ivanov|Jansen|Johnson|Kamau|Kaplan|Khan|Kim|' +
      'Kowalski|Larsen|Laurent|Lee|Lindqvist|López|Martin|Mensah|Moreau|Müller|Murphy|Nakamura|' +
      "Nguyễn|Novák|O'Brien|Okafor|Olsen|Papadopoulos|Patel|Pereira|Popescu|Quinn|Rahman|Reyes|Rossi|" +
      'Santos|Sato|Schmidt|Sharma|Silva|Singh|Smith-Jones|Strauß|Tanaka|Taylor|Torres|Usman|' +
      'van Dijk|Virtanen|Walker|Weber|Williams|Wong|Xu|Yılmaz|Young|Zhang|Zieliński',
  ),
};

export const NON_LATIN_NAMES: NameGroup[] = [
  {
    givenNames: splitList('Анна|Мария|Ольга|Елена|Наталья|Ирина|Дарья|Ксения|Вера|Юлия'),
    familyNames: splitList('Иванова|Смирнова|Кузнецова|Попова|Соколова|Лебедева|Козлова|Орлова'),
  },
  {
    givenNames: splitList('ليلى|أحمد|فاطمة|يوسف|مريم|عمر|نور|خالد|سلمى|كريم'),
    familyNames: splitList('حداد|الخطيب|منصور|النجار|سليمان|عبد الله|الحسن|درويش'),
  },
  {
    givenNames: splitList('प्रिया|अर्जुन|अनन्या|राहुल|कविता|विक्रम|नेहा|रोहन'),
    familyNames: splitList('शर्मा|गुप्ता|पटेल|सिंह|वर्मा|जोशी|मेहता|राव'),
  },
  {
    givenNames: splitList('伟|芳|秀英|敏|静|磊|美玲|志强|晓明|丽华'),
    familyNames: splitList('王|李|张|刘|陈|杨|黄|赵'),
    isFamilyNameFirst: true,
  },
  {
    givenNames: splitList('さくら|陽翔|結衣|健太|美咲|大輔|ひなた|蓮'),
    familyNames: splitList('佐藤|鈴木|高橋|田中|伊藤|渡辺|山本|中村'),
    isFamilyNameFirst: true,
  },
];

/** Each entry is `city,country`. Earlier entries are chosen more often. */
export const LOCATIONS = splitList(
  'London,United Kingdom|Berlin,Germany|New York,United States|Lisbon,Portugal|Paris,France|' +
    'Manchester,United Kingdom|San Francisco,USA|Madrid,Spain|Lyon,France|Amsterdam,Netherlands|' +
    'Tokyo,Japan|Sydney,Australia|Toronto,Canada|São Paulo,Brazil|Munich,Deutschland|Porto,Portugal|' +
    'Edinburgh,United Kingdom|Chicago,United States|Barcelona,Spain|Milan,Italy|Rome,Italy|' +
    'Kraków,Poland|Warsaw,Poland|Zürich,Switzerland|Geneva,Switzerland|Vienna,Austria|' +
    'Stockholm,Sweden|Oslo,Norway|Dublin,Ireland|Brussels,Belgium|Prague,Czechia|Athens,Greece|' +
    'Istanbul,Turkey|Cairo,Egypt|Lagos,Nigeria|Nairobi,Kenya|Cape Town,South Africa|Accra,Ghana|' +
    'Mumbai,India|Delhi,India|Kathmandu,Nepal|Singapore,Singapore|Seoul,South Korea|Kyoto,Japan|' +
    'Shanghai,China|Hanoi,Vietnam|Adelaide,Australia|Auckland,New Zealand|Vancouver,Canada|' +
    'Mexico City,Mexico|Bogotá,Colombia|Buenos Aires,Argentina|Lima,Peru|Honolulu,United States',
).map((entry) => entry.split(','));

export const INTERESTS = splitList(
  'climbing|jazz|ceramics|chess|cycling|baking|photography|gardening|running|poetry|sailing|' +
    'board games|film|birdwatching|opera|football|knitting|skiing|coffee|architecture|yoga|history',
);

export const CIRCLE_NAMES = splitList('Book club|University|Neighbours|Climbing|Choir|Clients');

export const HOW_MET_TEXTS = splitList(
  'Shared a flat at university|Sat next to each other at a wedding|First job, same team|' +
    'On the night train to Vienna|Our children started school together|Language exchange|' +
    'Introduced by a cousin|At a conference workshop|Volunteering at the food bank',
);

export const MOMENT_TITLES = splitList(
  'Coffee|Dinner at the harbour|Long call|Walk in the park|Birthday party|Lunch near the office|' +
    'Weekend away|Voice messages|New job|Moved house|Concert|Museum afternoon|Quick catch-up',
);

export const NOTE_SENTENCES = splitList(
  'Thinking about changing jobs in the spring.|The youngest has just started school.|' +
    'Training for a half marathon, and the knee is better.|Allergic to peanuts.|' +
    'Recommended a novel about a lighthouse keeper.|Renovating the kitchen, slowly.|' +
    'Wants to visit in the summer; offer the spare room.|Prefers voice messages to calls.|' +
    'Adopted a greyhound called Biscuit.|We talked for hours about the old neighbourhood.|' +
    'Learning Portuguese in the evenings.|Parents are moving closer next year.|' +
    'Still owes me a rematch.|Knows the best café by the station.|Vegetarian since last winter.',
);

export const NON_LATIN_NOTE_SENTENCES = splitList(
  '来年の春に京都へ行く予定。|Обещала прислать рецепт пирога.|يحب القهوة بدون سكر.|Such a good evening 🎉',
);
