import { parseArgs } from 'node:util';

import { ROLES } from '@/features/account/account.logic';

const USAGE = `Usage: npm run support -- --project ID COMMAND

  reports                        List the 200 newest reports
  role EMAIL instructor|studio   Change a role, erasing the old role's profile
  take-down-job JOB_ID           Close a job, blank its text and release its classes
  take-down-account USER_ID      Disable a sign-in and erase its account
  migrate                        Bring the stored data to this release's format
  min-version VERSION [URL]      Ask older apps to be updated, from that address
  store-links URL [URL]          Say where shared links send people who lack the app

A project whose id starts with "demo-" means the running demo.`;

async function run() {
  const { values, positionals } = parseArgs({
    options: { project: { type: 'string' } },
    allowPositionals: true,
  });
  const [command, subject, value] = positionals;
  if (!values.project) throw new Error(USAGE);
  if (values.project.startsWith('demo-')) {
    const { localPorts, pointAt } = await import('@/dev/local/addresses');
    pointAt(localPorts());
  }
  process.env.GCLOUD_PROJECT = values.project;
  // Auth refuses a person's own credentials unless a project is named to count the requests against.
  process.env.GOOGLE_CLOUD_QUOTA_PROJECT = values.project;

  const support = await import('@/functions/src/support');
  const role = ROLES.find((name) => name === value?.toLowerCase());
  // As JSON, so that a reporter's text cannot drive the terminal.
  if (command === 'reports')
    return (await support.newestReports()).forEach((report) => console.log(JSON.stringify(report)));
  if (command === 'role' && subject && role) await support.changeRole(subject, role);
  else if (command === 'take-down-job' && subject) await support.takeDownJob(subject);
  else if (command === 'take-down-account' && subject) await support.takeDownAccount(subject);
  else if (command === 'migrate') await (await import('@/functions/src/migrations/migrate')).migrate();
  else if (command === 'min-version' && subject) await support.setMinVersion(subject, value ?? null);
  else if (command === 'store-links' && subject) await support.setStoreLinks(positionals.slice(1));
  else throw new Error(USAGE);
  console.log('Done.');
}

run().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
