import type { LanguageWords } from '../word-types/language-words';

const PORTUGUESE_MEASURE_WORDS: Partial<LanguageWords> = {
  units: {
    g: 'grama/gramas',
    tsp: 'colher de chá/colheres de chá, c de chá',
    tbsp: 'colher de sopa/colheres de sopa, c de sopa',
    pack: 'pacote/pacotes',
    clove: 'dente/dentes',
    pinch: 'pitada/pitadas',
  },
  numbers: `um 1, uma 1, dois 2, duas 2, quatro 4, sete 7, oito 8, dez 10, doze 12, vinte 20, trinta 30, quarenta 40,
    cinquenta 50, sessenta 60, meia 1/2`,
};

const NORDIC_MEASURE_WORDS: Partial<LanguageWords> = {
  units: {
    krm: 'krm, kryddmått',
    tsp: 'tsk, tesked/teskedar, ts',
    tbsp: 'msk, matsked/matskedar, ss, spsk, rkl',
    piece: 'stk',
    bag: 'påse/påsar',
    can: 'burk/burkar',
    pack: 'förp',
    bunch: 'knippe',
    clove: 'klyfta/klyftor',
    pinch: 'nypa/nypor',
    slice: 'skiva/skivor',
    sprig: 'kvist/kvistar',
  },
  numbers: 'halv 1/2',
};

const POLISH_MEASURE_WORDS: Partial<LanguageWords> = {
  units: { tsp: 'łyżeczka, łyżeczki, łyżeczek', tbsp: 'łyżka, łyżki, łyżek', piece: 'szt', pinch: 'szczypta' },
  numbers: 'pół 1/2',
};

const RUSSIAN_MEASURE_WORDS: Partial<LanguageWords> = {
  units: { mg: 'мг', g: 'г, гр', kg: 'кг', ml: 'мл', l: 'л', tsp: 'ч л', tbsp: 'ст л', piece: 'шт' },
  numbers: 'полтора 3/2',
};

const EAST_ASIAN_MEASURE_WORDS: Partial<LanguageWords> = {
  numbers:
    '一 1, 二 2, 两 2, 兩 2, 三 3, 四 4, 五 5, 六 6, 七 7, 八 8, 九 9, 半 1/2, 一个半 3/2, 一個半 3/2, 两个半 5/2, 한 1, 반 1/2',
  multipliers: '十 10',
};

/** Portuguese, the Nordic languages, Polish, Czech, Hungarian, Turkish, Greek and Russian. */
const EUROPEAN_TIME_WORDS: Partial<LanguageWords> = {
  timeUnits: {
    second: 'sekunder, sekund, sekundy, секунд, секунды',
    minute: `minut, minuter, minutt, minutter, minuty, minutę, minuuttia, dakika, минута, минуту, минуты, минут, λεπτά`,
    hour: `timme, timmar, godzina, godzinę, godziny, godzin, hodinu, hodiny, hodin, tunti, tuntia, saat, час, часа, часов,
      ώρα, ώρες`,
    day: 'dagar, dzień, dni, день, дня, дней',
    week: 'vecka, veckor',
  },
  timeUnitsAfterDigits: { second: 'сек', minute: 'dk, perc, percig, мин', hour: 'tim, timer, godz, hod, ч' },
  timeRangeWords: 'till, til, do, до',
  timeConjunctions: 'och, og, i, и',
  halfSuffixes: 'e meia, e meio',
};

const EAST_ASIAN_TIME_WORDS: Partial<LanguageWords> = {
  timeUnits: {
    second: '秒, 秒钟, 秒鐘, 秒間',
    minute: '分钟, 分鐘, 分間',
    hour: '小时, 小時, 钟头, 鐘頭, 時間, 시간',
    week: '週間',
  },
  timeUnitsAfterDigits: { second: '초', minute: '分, 분', day: '天, 日, 일', week: '周, 週, 주' },
  timeFillers: '个, 個',
  timeRangeWords: '〜, 到, 至',
  halfSuffixes: '半, 반',
  nonTimeSuffixes: 'の1, の2, の3, 의 1, 의 2, 의 3, 之, 目, 立, 熟, 满, 滿, 죽',
};

/** Portuguese and the Nordic languages, and mainly the headings of other European and East Asian ones. */
const DOCUMENT_WORDS: Partial<LanguageWords> = {
  ingredientHeadings: `ingredienser, składniki, ингредиенты, 材料, det här behöver du, du behöver, du trenger,
    dette trenger du, det skal du bruge, ainekset, ainesosat, suroviny, ingredience, ingrediencie, hozzávalók,
    ingrediente, sastojci, sestavine, malzemeler, υλικά, інгредієнти, 用料, 食材, 재료`,
  stepHeadings: `modo de preparo, preparação, gör så här, slik gjør du, fremgangsmåte, fremgangsmåde, przygotowanie,
    приготовление, 作り方, modo de fazer, modo de preparação, preparo, como fazer, como preparar, passo a passo,
    instruções, så här gör du, instruktioner, tillagning, slik gjør du det, framgangsmåte, sådan gør du, valmistus,
    valmistusohje, ohje, sposób przygotowania, wykonanie, postup, postup přípravy, postup prípravy, kroky, elkészítés,
    elkészítése, mod de preparare, priprema, postopek, yapılışı, hazırlanışı, εκτέλεση, способ приготовления,
    приготування, 做法, 步骤, 만드는 법`,
  remarkLabels: 'dica',
  stepLabels: 'steg, krok, etapa, trinn, trin, шаг',
  sectionNouns: 'recheio, calda',
  servingsLabels: 'porções, pessoas, portioner, personer, porcje, porcji, porsjoner',
  yieldLabels: 'rendimento',
  prepTimeLabels: 'tempo de preparo',
  servingNouns: `porções, pessoas, portioner, personer, porcje, porcji, porção, porsjoner, annosta, porce, porcie,
    adag, порции, порций`,
  cookingVerbs: `acrescente, adicione, aqueça, asse, bata, coloque, corte, cozinhe, deixe, despeje, junte, leve, mexa,
    misture, refogue, sirva, tempere, blanda, koka, stek, tillsätt, vispa, dodaj, gotuj, pokrój, wymieszaj, amasse,
    cubra, derreta, descasque, disponha, distribua, escorra, espalhe, ferva, finalize, frite, pique, polvilhe,
    preaqueça, transfira, unte, grädda, hacka, häll, lägg, låt, rör, servera, skala, skär, sätt, värm, bland, hakk,
    kok, kutt, rør, skjær, tilsett, tilsæt, kog, piecz, podsmaż, ugotuj, wlej, přidáme, přidejte, добавить,
    добавьте, нарезать, нарежьте, смешать`,
  tipHeadings: 'dicas, wskazówki, コツ ポイント',
  asideHeadings: `informação nutricional, informações nutricionais, tabela nutricional, näringsvärde, näringsvärden,
    næringsinnhold, næringsindhold, allergener, wartości odżywcze`,
  nutrientNames: 'carboidratos, gorduras, energi, kolhydrater, karbohydrater, kulhydrat, białko, tłuszcz, węglowodany',
  footerOpeners: `receitas relacionadas, mais receitas, veja também, você também, gostou, avalie, kommentarer,
    liknande, fler recept, flere oppskrifter, flere opskrifter, komentarze, podobne, komentáře, hozzászólások,
    yorumlar, σχόλια, комментарии`,
  instructionOpeners: 'em, numa, num, depois',
  kitchenWords: `panela, frigideira, tigela, geladeira, fogo, liquidificador, ugn, ugnen, kastrull, stekpanna, ovnen,
    kjele, gryde, piekarnika, patelni`,
  ingredientQualifiers: 'a gosto, efter smak, etter smak, do smaku, podle chuti, podľa chuti, ízlés szerint, по вкусу',
  controls: `compartilhar, salvar, salvar receita, receitas, entrar, publicidade, skriv ut, spara, logga in, logg inn,
    oppskrifter, opskrifter, drukuj, przepisy`,
};

/** The words of the languages that have no full lexicon. */
export const PARTIAL_WORDS: readonly Partial<LanguageWords>[] = [
  PORTUGUESE_MEASURE_WORDS,
  NORDIC_MEASURE_WORDS,
  POLISH_MEASURE_WORDS,
  RUSSIAN_MEASURE_WORDS,
  EAST_ASIAN_MEASURE_WORDS,
  EUROPEAN_TIME_WORDS,
  EAST_ASIAN_TIME_WORDS,
  DOCUMENT_WORDS,
];
