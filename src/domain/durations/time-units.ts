import { splitWordList } from '@domain/text/word-lists';

export const SECONDS_PER_MINUTE = 60;
export const SECONDS_PER_HOUR = 60 * SECONDS_PER_MINUTE;
export const SECONDS_PER_DAY = 24 * SECONDS_PER_HOUR;
export const MILLISECONDS_PER_SECOND = 1000;
export const MILLISECONDS_PER_DAY = SECONDS_PER_DAY * MILLISECONDS_PER_SECOND;

export interface TimeUnit {
  readonly seconds: number;
  /** True for a spelling that has other meanings, as in "a second batch" or "a timer", unless digits precede it. */
  readonly requiresDigits: boolean;
}

/** Spellings are in lower case and separated by white space. */
const TIME_UNIT_SPELLINGS = [
  {
    seconds: 1,
    spellings: `seconds secs sekunden secondes segundos secondi seconden sekunder sekund sekundy секунд секунды
      秒 秒钟 秒鐘 秒間`,
    spellingsAfterDigits: 's sec second sek seg сек 초',
  },
  {
    seconds: SECONDS_PER_MINUTE,
    spellings: `minute minutes mins minuten minuto minutos minuti minuut minuutjes minut minuter minutt minutter
      minuty minutę minuuttia dakika минута минуту минуты минут λεπτά 分钟 分鐘 分間`,
    spellingsAfterDigits: 'm min mn mns dk perc percig мин 分 분',
  },
  {
    seconds: SECONDS_PER_HOUR,
    spellings: `hour hours hr hrs stunde stunden heure heures hora horas ora ore uur uren timme timmar godzina godzinę
      godziny godzin hodinu hodiny hodin tunti tuntia saat час часа часов ώρα ώρες 小时 小時 钟头 鐘頭 時間 시간`,
    spellingsAfterDigits: 'h hs std stdn tim timer godz hod ч',
  },
  {
    seconds: SECONDS_PER_DAY,
    spellings: 'day days tage tagen jour jours día días dia dias giorno giorni dag dagen dagar dzień dni день дня дней',
    spellingsAfterDigits: 'd tag 天 日 일',
  },
  {
    seconds: 7 * SECONDS_PER_DAY,
    spellings: 'week weeks woche wochen semaine semaines semana semanas settimana settimane weken vecka veckor 週間',
    spellingsAfterDigits: 'wk wks 周 週 주',
  },
];

function listEntries(spellings: string, unit: TimeUnit): [string, TimeUnit][] {
  return splitWordList(spellings).map((spelling) => [spelling, unit]);
}

const TIME_UNITS_BY_SPELLING = new Map(
  TIME_UNIT_SPELLINGS.flatMap(({ seconds, spellings, spellingsAfterDigits }) => [
    ...listEntries(spellings, { seconds, requiresDigits: false }),
    ...listEntries(spellingsAfterDigits, { seconds, requiresDigits: true }),
  ]),
);

/** Source of a regular expression for the Chinese, Japanese and Korean units, which have no word boundary. */
export const CJK_TIME_UNIT_PATTERN = [...TIME_UNITS_BY_SPELLING.keys()]
  .filter((spelling) => spelling >= '\u4e00')
  .sort((first, second) => second.length - first.length)
  .join('|');

/** Returns the unit that the lower-case `spelling` denotes, or null. */
export function findTimeUnit(spelling: string): TimeUnit | null {
  return TIME_UNITS_BY_SPELLING.get(spelling) ?? null;
}
