import { enGB } from 'date-fns/locale/en-GB';
import type { LegEstimate } from '../utils/nextLeg';
import { durationText, withThousands } from './numbers';

const number = (value: number) => withThousands(value, ',');

function count(value: number, one: string, many: string): string {
  return `${number(value)} ${value === 1 ? one : many}`;
}

function ordinal(value: number): string {
  const isTeen = Math.floor(value / 10) % 10 === 1;
  const suffix = isTeen ? 'th' : ['th', 'st', 'nd', 'rd'][value % 10] ?? 'th';
  return number(value) + suffix;
}

const matches = (value: number) => count(value, 'match', 'matches');

export const en = {
  dates: { locale: enGB, full: 'd MMM yyyy, HH:mm', short: 'd MMM, HH:mm' },

  results: 'Results',
  settings: 'Settings',
  done: 'Done',
  tryAgain: 'Try again',

  welcome: {
    explanation:
      'Download the results once, then read ranks and split times anywhere, even with no signal.',
    download: 'Download results',
    promise: 'Nothing is downloaded until you ask.',
  },

  download: {
    running: 'Downloading…',
    succeeded: 'Results downloaded',
    refresh: 'Refresh results',
    pullHint: 'Pull down to refresh',
    last: 'Last downloaded',
    published: (time: string) => `Published by the organiser: ${time}`,
    offline: (time: string) => `Offline – showing data from ${time}`,
  },

  errors: {
    unreachable: 'Could not download. Check your connection.',
    damaged: 'Results data is damaged, try later',
    tooLarge: 'Results data is too large',
    notSaved: 'Could not save the results. Free some space and try again.',
    notDeleted: 'Could not delete the data. Free some space and try again.',
    choiceNotSaved:
      'Could not save your change, so it lasts only until you close the app. Free some space.',
  },

  filters: {
    race: 'Race',
    route: 'Route',
    category: 'Category',
    all: 'All',
    search: 'Search',
    searchHint: 'Name, team or bib',
    clearSearch: 'Clear search',
  },

  list: {
    pinned: 'Pinned',
    allTeams: 'All teams',
    orders: { results: 'Results', course: 'On course' },
    noTeams: 'No teams here yet',
    noTeamsHint: 'Choose another route, or refresh later.',
    noMatch: (query: string) => `No team matches '${query}'`,
  },

  offers: {
    matchesInCategory: (value: number, name: string) =>
      `${matches(value)} in ${name}`,
    matchesOnRoute: (value: number, name: string) =>
      `${matches(value)} on ${name}`,
    pinsOnRoute: (value: number, name: string) =>
      `${count(value, 'pinned team', 'pinned teams')} on ${name}`,
  },

  row: {
    pin: (team: string) => `Pin ${team}`,
    unpin: (team: string) => `Unpin ${team}`,
    overall: 'overall',
    rank: (value: number) => `Rank ${value}`,
    bib: (bib: string) => `bib ${bib}`,
    noTime: 'no time',
  },

  statuses: {
    FIN: 'finished',
    RUN: 'on the course',
    DNF: 'did not finish',
    DNS: 'did not start',
    DSQ: 'disqualified',
  },

  course: {
    noCheckpoint: 'No checkpoint yet',
    placeThere: (place: number) => `${ordinal(place)} there`,
    timed: (timed: number, expected: number) => `${timed} of ${expected} timed`,
    gotAsFarAs: (checkpoint: string) => `Got as far as ${checkpoint}`,
    parted: (stopped: string, going: string) =>
      `Stopped: ${stopped} · Still going: ${going}`,
    next: (leg: LegEstimate) =>
      `Next: ${leg.nextCheckpoint}, about ${durationText(leg.fromMinutes)}` +
      ` to ${durationText(leg.toMinutes)} after ${leg.lastCheckpoint}`,
  },

  moves: {
    advanced: (value: number) =>
      `+${count(value, 'checkpoint', 'checkpoints')}`,
    finished: 'Finished',
    retired: 'Retired',
    disqualified: 'Disqualified',
  },

  details: {
    checkpoint: 'Checkpoint',
    ordinal,
    place: (place: number) => `${ordinal(place)} place`,
    leg: 'leg',
    doubtful: 'doubtful',
    moreMembers: 'Swipe sideways for more members',
    ranks: { overall: 'Overall', group: 'In group', category: 'In category' },
    rank: number,
    outOf: (total: number) => `of ${number(total)}`,
    gap: 'Gap to the winner',
    chart: 'Place along the route',
  },

  display: {
    title: 'Display',
    language: 'Language',
    languages: { system: 'System', cs: 'Čeština', en: 'English' },
    theme: 'Appearance',
    themes: { system: 'System', light: 'Light', dark: 'Dark' },
  },

  data: {
    title: 'Data',
    never: 'Never',
    downloadNow: 'Download now',
    delete: 'Delete downloaded data',
    pinsKept: 'Your pinned teams are kept.',
  },

  deleteQuestion: {
    title: 'Delete downloaded data?',
    message:
      'You will need a signal to see the results again. Your pinned teams are kept.',
    confirmLabel: 'Delete',
    cancelLabel: 'Cancel',
  },

  about: {
    title: 'About',
    privacy:
      'Traverz collects nothing about you. It has no accounts, ads or analytics, and never asks where you are. It goes online only when you download results, and the organiser’s server sees that download as any web server would.',
    version: (version: string) => `Version ${version}`,
    font: 'Comfortaa font © 2011 The Comfortaa Project Authors, SIL Open Font License 1.1',
  },

  crash: {
    title: 'Something went wrong',
    advice:
      'Try again. If that does not help, delete the downloaded data and download the results again. Your pinned teams are kept.',
  },
};

export type Strings = typeof en;
