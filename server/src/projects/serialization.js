import { getImageUrl } from '../lib/images.js';
import { calculatePercentRaised, combineTotals } from '../lib/money.js';
import { DONATABLE_STATUSES } from './repository.js';

/** `project` is joined to donation_totals, whose columns are null before the first donation. */
export function calculateProgress(project) {
  const raisedMinor = combineTotals(
    { eurMinor: project.eurMinor ?? 0, xofMinor: project.xofMinor ?? 0 },
    project.currency,
  );
  return {
    raisedMinor,
    percentRaised: calculatePercentRaised(raisedMinor, project.goalMinor),
  };
}

/** Converts a row of selectPublishedProjects. */
export function serializeProjectSummary(config, project) {
  const { raisedMinor, percentRaised } = calculateProgress(project);
  return {
    id: project.id,
    title: project.title,
    summary: project.summary,
    domain: project.domain,
    status: project.status,
    acceptsDonations: DONATABLE_STATUSES.includes(project.status),
    goalMinor: project.goalMinor,
    raisedMinor,
    percentRaised,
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
