/** Returns the browser's current date as YYYY-MM-DD, which is the Swedish format. */
export const getToday = () => new Date().toLocaleDateString('sv');
