export const useMemberCardSync = () => {};
