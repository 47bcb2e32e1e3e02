const DEFAULT_FOUNDATION_NAME = 'Yiriwa';

export function getFoundationSettings(database) {
  return database('foundation_settings').first();
}

/** Returns the settings with the `name` and `detailLines` that receipts and mail print. */
export async function getFoundationDetails(database) {
  const settings = await getFoundationSettings(database);
  const { legalName, address, registrationNumber, contactEmail, contactPhone } =
    settings;
  return {
    ...settings,
    name: legalName ?? DEFAULT_FOUNDATION_NAME,
    detailLines: [
      address,
      registrationNumber,
      contactEmail,
      contactPhone,
    ].filter(Boolean),
  };
}
