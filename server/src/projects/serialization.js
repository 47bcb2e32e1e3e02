import { getImageUrl } from '../lib/images.js';
import { calculatePercentRaised, combineTotals } from '../lib/money.js';
import { DONATABLE_STATUSES } from './repository.js';

/** Converts a row of selectPublishedProjects. Its totals are null before the first donation. */
export function serializeProjectSummary(config, project) {
  const raisedMinor = combineTotals(
    { eurMinor: project.eurMinor ?? 0, xofMinor: project.xofMinor ?? 0 },
    project.currency,
  );
  return {
    id: project.id,
    title: project.title,
    summary: project.summary,
    domain: project.domain,
    status: project.status,
    acceptsDonations: DONATABLE_STATUSES.includes(project.status),
    goalMinor: project.goalMinor,
    raisedMinor,
    percentRaised: calculatePercentRaised(raisedMinor, project.goalMinor),
    donationCount: project.donationCount ?? 0,
    currency: project.currency,
    locationText: project.locationText,
    coverUrl: getImageUrl(config, 'images', project.coverId),
    startDate: project.startDate,
    updatedAt: project.updatedAt,
  };
}

export function serializeProjectUpdate(config, { imageIds, ...update }) {
  return {
    ...update,
    imageUrls: imageIds.map(imageId => getImageUrl(config, 'images', imageId)),
  };
}
