import type { Move } from '../types/download';
import { memberNames } from '../utils/teamNames';
import type { Sighting, Whereabouts } from '../utils/whereabouts';
import type { Strings } from './en';

export function moveText({ moves }: Strings, move: Move): string {
  return move.kind === 'advanced'
    ? moves.advanced(move.checkpoints)
    : moves[move.kind];
}

function standingText(
  { course }: Strings,
  { timed, expected, place }: Sighting,
) {
  if (timed < expected) {
    return course.timed(timed, expected);
  }
  return place === undefined ? undefined : course.placeThere(place);
}

interface CourseTexts {
  where: string;
  standing?: string;
  parted?: string;
}

/** The words for where a team is, shared by the row and its spoken form. */
export function courseTexts(
  strings: Strings,
  { onCourse, sighting, parted }: Whereabouts,
): CourseTexts {
  const { course } = strings;
  if (sighting && !onCourse) {
    return { where: course.gotAsFarAs(sighting.checkpointName) };
  }
  return {
    where: sighting?.checkpointName ?? course.noCheckpoint,
    standing: sighting && standingText(strings, sighting),
    parted:
      parted &&
      course.parted(memberNames(parted.stopped), memberNames(parted.going)),
  };
}
