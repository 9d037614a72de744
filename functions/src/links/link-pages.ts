import { onRequest } from 'firebase-functions/https';

import { describeDates } from '@/features/jobs/class-labels.logic';
import { isRemoved } from '@/features/jobs/job-labels.logic';
import { takesApplications } from '@/features/jobs/job-state.logic';
import { jobsCollection } from '@/features/jobs/job.collection';
import { destinationOf, pathOf, type Destination } from '@/features/links/routes.logic';
import { deviceCalendarSchema } from '@/features/notifications/push.logic';
import { describePay } from '@/features/pay/rate.logic';
import { placeLabel } from '@/features/places/place.logic';
import { studiosCollection } from '@/features/profiles/studio.collection';
import { bestLanguage, inLanguage, text } from '@/localization';
import { createFormats, type Formats } from '@/utils/date-formats';
import { unique } from '@/utils/lists';

import { activeUser } from '../account/active-user';
import { readerOf, readMany } from '../reading';
import { region } from '../settings';
import { renderPage, type Page } from './page';
import { storesCollection } from './stores.collection';

/** Read first and worded afterwards, since a language holds only while nothing is waited for. */
type Wording = (formats: Formats) => Omit<Page, 'appLink'>;

async function readJobWording(jobId: string): Promise<Wording | null> {
  const [job] = await readMany(readerOf(), [jobsCollection.doc({ jobId })]);
  if (!job || job.status === 'draft' || job.regularsOnly || isRemoved(job.title)) return null;
  if (!(await activeUser(readerOf(), job.studioId))) return null;

  return (formats) => ({
    title: job.title,
    lines: [
      job.studioName,
      placeLabel(job),
      describeDates(job, formats),
      takesApplications(job, Date.now()) ? describePay(job, formats) : text.sharing.page.closed,
    ].filter(Boolean),
  });
}

async function readStudioWording(userId: string): Promise<Wording | null> {
  const [[studio], user] = await Promise.all([
    readMany(readerOf(), [studiosCollection.doc({ userId })]),
    activeUser(readerOf(), userId),
  ]);
  if (!studio || !user) return null;
  return () => ({ title: studio.name, lines: unique(studio.sites.map(({ place }) => placeLabel(place))) });
}

function readWording(destination: Destination | null) {
  if (destination?.name === 'JobDetail') return readJobWording(destination.params.jobId);
  return destination?.name === 'StudioDetail' ? readStudioWording(destination.params.studioId) : null;
}

const aboutTheApp: Wording = () => ({ title: text.account.welcome, lines: [text.sharing.page.about] });
const gone: Wording = () => ({ title: text.common.gone.title, lines: [text.common.gone.body] });

/** What anyone sees at a shared link. Whatever is hidden answers exactly as what never existed. */
export async function answerLink(path: string, languageTags: string[], appUrl: string) {
  const destination = destinationOf(path);
  const [found, [stores = { appStore: null, googlePlay: null }]] = await Promise.all([
    path === '/' ? aboutTheApp : readWording(destination),
    readMany(readerOf(), [storesCollection.doc({})]),
  ]);
  const appLink = found && appUrl + (destination ? pathOf(destination) : '');
  const calendar = deviceCalendarSchema.parse({ locale: languageTags[0] });

  const html = inLanguage(bestLanguage(languageTags), () => {
    const formats = createFormats({ ...calendar, zone: 'UTC' });
    return renderPage({ ...(found ?? gone)(formats), appLink }, stores);
  });
  return { status: found ? 200 : 404, html };
}

/** Anyone may call this, so it has a ceiling on what it can cost. */
export const createLinkPages = (appUrl: string) =>
  onRequest({ region, invoker: 'public', maxInstances: 5 }, async (request, response) => {
    const { status, html } = await answerLink(request.path, request.acceptsLanguages(), appUrl);
    response
      .status(status)
      .set({
        'cache-control': 'no-store',
        'content-security-policy': "default-src 'none'; style-src 'unsafe-inline'",
      })
      .send(html);
  });
