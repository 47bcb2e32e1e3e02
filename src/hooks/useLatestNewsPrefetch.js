export const useLatestNewsPrefetch = () => {};
