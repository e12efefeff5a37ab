import type { Member, Team } from '../types/results';
import { normalise } from './searchKey';

const NO_NAME = '–';

function fullName({ firstName, lastName }: Member): string {
  return `${firstName} ${lastName}`.trim();
}

export function memberName(member: Member): string {
  return fullName(member) || NO_NAME;
}

export function memberNames(members: Member[]): string {
  return members.map(memberName).join(', ');
}

function isNamedAfterSolo({ name, members }: Team): boolean {
  if (members.length > 1) {
    return false;
  }
  const { firstName, lastName } = members[0];
  return [`${firstName} ${lastName}`, `${lastName} ${firstName}`].some(
    own => own === name || normalise(own) === normalise(name),
  );
}

export interface TeamNames {
  title: string;
  /** Empty where it would only repeat the title. */
  members: string;
}

export function teamNames(team: Team): TeamNames {
  const members = team.members.map(fullName).filter(Boolean).join(', ');
  if (team.name === '') {
    return { title: members || NO_NAME, members: '' };
  }
  return { title: team.name, members: isNamedAfterSolo(team) ? '' : members };
}
