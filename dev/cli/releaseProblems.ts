export interface ReleasePlan {
  tag: string;
  version: string;
  changelog: string;
  feedUrl: string;
  /** What `keytool -list -v` says of the signing key. */
  keyReport: string;
}

/** The names that RFC 2606 keeps from ever being a real server. */
const RESERVED_HOST =
  /(^|\.)(example(\.(com|net|org))?|test|invalid|localhost)$/;

export function releaseProblems(plan: ReleasePlan): string[] {
  const { tag, version, changelog, feedUrl, keyReport } = plan;
  const { protocol, hostname } = new URL(feedUrl);
  const problems = [];
  if (RESERVED_HOST.test(hostname)) {
    problems.push(
      `The feed URL is still the example, ${feedUrl}. Set it in src/config/feed.ts.`,
    );
  }
  if (protocol !== 'https:') {
    problems.push('The feed URL must be HTTPS: a release allows no cleartext.');
  }
  if (keyReport.includes('CN=Android Debug')) {
    problems.push(
      'The signing key is the debug key. Make your own: see docs/releasing.md.',
    );
  }
  if (tag !== `v${version}`) {
    problems.push(`The tag is "${tag}", but app.json calls for "v${version}".`);
  }
  if (!changelog.includes(`## [${version}]`)) {
    problems.push(`CHANGELOG.md has no section for ${version}.`);
  }
  return problems;
}
