import { cs as locale } from 'date-fns/locale/cs';
import type { Strings } from './en';
import { durationText, withThousands } from './numbers';

const NO_BREAK_SPACE = '\u00a0';

const unbroken = (text: string) => text.replaceAll(' ', NO_BREAK_SPACE);
const number = (value: number) => withThousands(value, NO_BREAK_SPACE);

function count(value: number, one: string, few: string, many: string): string {
  const isFew = value >= 2 && value <= 4;
  const plural = isFew ? few : many;
  return `${number(value)} ${value === 1 ? one : plural}`;
}

/** The preposition follows the sound of the number: "ze dvou", "z pěti". */
function outOf(total: number): string {
  const takesZe = [2, 3, 4, 6, 7, 13, 14, 16, 17].includes(total);
  return `${takesZe ? 'ze' : 'z'} ${number(total)}`;
}

const ordinal = (value: number) => `${number(value)}.`;
const place = (value: number) => `${ordinal(value)} místo`;
const matches = (value: number) => count(value, 'shoda', 'shody', 'shod');
const pinnedTeams = (value: number) =>
  count(value, 'připnutý tým', 'připnuté týmy', 'připnutých týmů');

export const cs: Strings = {
  dates: {
    locale,
    full: unbroken('d. M. yyyy H:mm'),
    short: unbroken('d. M. H:mm'),
  },

  results: 'Výsledky',
  settings: 'Nastavení',
  done: 'Hotovo',
  tryAgain: 'Zkusit znovu',

  welcome: {
    explanation:
      'Výsledky stačí jednou stáhnout. Pořadí a mezičasy pak uvidíte kdekoli, i bez signálu.',
    download: 'Stáhnout výsledky',
    promise: 'Bez vašeho pokynu se nic nestahuje.',
  },

  download: {
    running: 'Stahování…',
    succeeded: 'Výsledky jsou stažené',
    refresh: 'Obnovit výsledky',
    pullHint: 'Potažením dolů obnovíte',
    last: 'Naposledy staženo',
    published: time => `Pořadatel zveřejnil: ${time}`,
    offline: time => `Offline – zobrazena data ze dne ${time}`,
  },

  errors: {
    unreachable: 'Stažení se nezdařilo. Zkontrolujte připojení.',
    damaged: 'Data výsledků jsou poškozená, zkuste to později',
    tooLarge: 'Data výsledků jsou příliš velká',
    notSaved:
      'Výsledky se nepodařilo uložit. Uvolněte místo a zkuste to znovu.',
    notDeleted: 'Data se nepodařilo smazat. Uvolněte místo a zkuste to znovu.',
    choiceNotSaved:
      'Změnu se nepodařilo uložit, vydrží jen do zavření aplikace. Uvolněte místo.',
  },

  filters: {
    race: 'Závod',
    route: 'Trasa',
    category: 'Kategorie',
    all: 'Vše',
    search: 'Hledat',
    searchHint: 'Jméno, tým nebo číslo',
    clearSearch: 'Vymazat hledání',
  },

  list: {
    pinned: 'Připnuté',
    allTeams: 'Všechny týmy',
    orders: { results: 'Výsledky', course: 'Na trati' },
    noTeams: 'Zatím tu nejsou žádné týmy',
    noTeamsHint: 'Vyberte jinou trasu, nebo výsledky později obnovte.',
    noMatch: query => `Hledání „${query}“ neodpovídá žádný tým`,
  },

  offers: {
    matchesInCategory: (value, name) => `${matches(value)} v kategorii ${name}`,
    matchesOnRoute: (value, name) => `${matches(value)} na trase ${name}`,
    pinsOnRoute: (value, name) => `${pinnedTeams(value)} na trase ${name}`,
  },

  row: {
    pin: team => `Připnout tým ${team}`,
    unpin: team => `Odepnout tým ${team}`,
    overall: 'celkově',
    rank: place,
    bib: bib => `startovní číslo ${bib}`,
    noTime: 'bez času',
  },

  statuses: {
    FIN: 'v cíli',
    RUN: 'na trati',
    DNF: 'závod nedokončen',
    DNS: 'bez startu',
    DSQ: 'diskvalifikace',
  },

  // Names from the feed cannot be declined, so each follows a colon or a noun.
  course: {
    noCheckpoint: 'Zatím bez mezičasu',
    placeThere: value => unbroken(`průběžně ${ordinal(value)}`),
    timed: (timed, expected) => `změřeno ${timed} ${outOf(expected)}`,
    gotAsFarAs: checkpoint => `Poslední kontrola: ${checkpoint}`,
    parted: (stopped, going) => `Končí: ${stopped} · Dál na trati: ${going}`,
    next: leg =>
      `Další: ${leg.nextCheckpoint}, asi ${durationText(leg.fromMinutes)}` +
      ` až ${durationText(leg.toMinutes)} od kontroly ${leg.lastCheckpoint}`,
  },

  moves: {
    advanced: value => `+${count(value, 'kontrola', 'kontroly', 'kontrol')}`,
    finished: 'V cíli',
    retired: 'Odstoupení',
    disqualified: 'Diskvalifikace',
  },

  details: {
    checkpoint: 'Kontrola',
    ordinal,
    place,
    leg: 'úsek',
    doubtful: 'sporný čas',
    moreMembers: 'Další členy zobrazíte posunutím do strany',
    ranks: { overall: 'Celkově', group: 'Ve skupině', category: 'V kategorii' },
    rank: ordinal,
    outOf,
    gap: 'Ztráta na vítěze',
    chart: 'Vývoj pořadí',
  },

  display: {
    title: 'Zobrazení',
    language: 'Jazyk',
    languages: { system: 'Systém', cs: 'Čeština', en: 'English' },
    theme: 'Vzhled',
    themes: { system: 'Systém', light: 'Světlý', dark: 'Tmavý' },
  },

  data: {
    title: 'Data',
    never: 'Nikdy',
    downloadNow: 'Stáhnout nyní',
    delete: 'Smazat stažená data',
    pinsKept: 'Připnuté týmy vám zůstanou.',
  },

  deleteQuestion: {
    title: 'Smazat stažená data?',
    message:
      'K novému stažení výsledků budete potřebovat signál. Připnuté týmy vám zůstanou.',
    confirmLabel: 'Smazat',
    cancelLabel: 'Zrušit',
  },

  about: {
    title: 'O aplikaci',
    privacy:
      'Traverz o vás nic neshromažďuje. Nemá účty, reklamy ani analytiku a nikdy nezjišťuje vaši polohu. K internetu se připojuje, jen když stahujete výsledky, a server pořadatele toto stažení vidí stejně jako každý jiný webový server.',
    version: version => `Verze ${version}`,
    font: 'Písmo Comfortaa © 2011 The Comfortaa Project Authors, SIL Open Font License 1.1',
  },

  crash: {
    title: 'Něco se pokazilo',
    advice:
      'Zkuste to znovu. Pokud to nepomůže, smažte stažená data a stáhněte výsledky ještě jednou. Připnuté týmy vám zůstanou.',
  },
};
