export const STATUSES = ['FIN', 'RUN', 'DNF', 'DNS', 'DSQ'] as const;
export type Status = (typeof STATUSES)[number];

export const RANK_KINDS = ['overall', 'group', 'category'] as const;
export type RankKind = (typeof RANK_KINDS)[number];
export type Ranks = Partial<Record<RankKind, number>>;

/** Whole seconds from the start, one slot for each checkpoint of the route. */
export type Times = (number | null)[];

export interface Member {
  name: string;
  status: Status;
  /** As the feed gave them, the doubtful ones too. */
  times: Times;
}

export interface LastSeen {
  /** An index into the route's checkpoints. */
  checkpoint: number;
  seconds: number;
  /** How many members have a good time there. */
  timed: number;
}

export interface Team {
  id: string;
  bib: string;
  name: string;
  categoryId: string;
  status: Status;
  totalSeconds?: number;
  ranks: Ranks;
  searchKey: string;
  bibKey: string;
  members: Member[];
  /** Read it with `passingOf`: it is left out where a solo's times serve. */
  passing?: Times;
  lastSeen?: LastSeen;
}

export interface Checkpoint {
  id: string;
  name: string;
  /** The times of all teams that have passed, earliest first. */
  passings: number[];
}

export interface Category {
  id: string;
  name: string;
  group: string;
}

export interface RouteCategory extends Category {
  /** How many of its teams on the route hold a rank of each kind. */
  ranked: Record<RankKind, number>;
}

export interface Route {
  id: string;
  name: string;
  checkpoints: Checkpoint[];
  /** -1 on a route with no checkpoints. */
  finishIndex: number;
  /** Only those with a team on this route. */
  categories: RouteCategory[];
  /** In the order of the results list. */
  teams: Team[];
  /** The running teams as indexes into `teams`, the leader first. */
  courseOrder: number[];
}

export interface Race {
  id: string;
  /** The name with its year. */
  label: string;
  routes: Route[];
}

/** A feed once it is ranked and ordered. This is also what is stored. */
export interface Results {
  version?: string;
  races: Race[];
}
