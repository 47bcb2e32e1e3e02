import culture from './culture.webp';
import education from './education.webp';
import food from './food.webp';
import health from './health.webp';
import humanitarian from './humanitarian.webp';
import sport from './sport.webp';
import water from './water.webp';

/** Bundled fallback covers, keyed by project domain. */
export const covers = {
  culture,
  education,
  food,
  health,
  humanitarian,
  sport,
  water,
};
