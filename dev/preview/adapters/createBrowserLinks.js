import { createFakeLinks } from '../../fakes/createFakeLinks';

export const createBrowserLinks = ({ initialUrl }) => {
  const links = createFakeLinks({ initialUrl });

  return {
    ...links,
    openUrl: async url => {
      await links.openUrl(url);
      window.open(url, '_blank', 'noopener');
    },
  };
};
