import { deleteImages } from './images.js';

export const erasureJobs = {
  deleteImages: { run: deleteImages },
};
