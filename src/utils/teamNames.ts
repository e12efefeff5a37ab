import type { Member, Team } from '../types/results';
import { normalise } from './searchKey';

const NO_NAME = '–';

export function memberName(member: Member): string {
  return member.name || NO_NAME;
}

export function memberNames(members: Member[]): string {
  return members.map(memberName).join(', ');
}

function wordsOf(name: string): string {
  return normalise(name).split(' ').sort().join(' ');
}

/** Start lists also write it as "NOVAK Tomas". */
function isNamedAfterSolo({ name, members }: Team): boolean {
  return (
    members.length === 1 &&
    (name === members[0].name || wordsOf(name) === wordsOf(members[0].name))
  );
}

export interface TeamNames {
  title: string;
  /** Empty where it would only repeat the title. */
  members: string;
}

export function teamNames(team: Team): TeamNames {
  const members = team.members
    .map(member => member.name)
    .filter(Boolean)
    .join(', ');
  if (team.name === '') {
    return { title: members || NO_NAME, members: '' };
  }
  return { title: team.name, members: isNamedAfterSolo(team) ? '' : members };
}
