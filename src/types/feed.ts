import type { Category, Member, Ranks, Status } from './results';

export interface FeedMember extends Omit<Member, 'name'> {
  id: string;
  firstName: string;
  lastName: string;
  /** Keys of the splits that name no checkpoint of the route. */
  ignoredSplits: string[];
}

export interface FeedTeam {
  id: string;
  bib: string;
  name: string;
  categoryId: string;
  status?: Status;
  totalSeconds?: number;
  ranks: Ranks;
  members: FeedMember[];
}

export interface FeedCheckpoint {
  id: string;
  order: number;
  name: string;
  isFinish: boolean;
}

export interface FeedRoute {
  id: string;
  name: string;
  /** Sorted by `order`. */
  checkpoints: FeedCheckpoint[];
  teams: FeedTeam[];
}

export interface FeedRace {
  id: string;
  name: string;
  /** As the organiser wrote it. It always holds a year. */
  date: string;
  categories: Category[];
  routes: FeedRoute[];
}

/** What the organiser published, checked and tidied, before any rule runs. */
export interface Feed {
  version?: string;
  races: FeedRace[];
}
