export const RealtimeProvider = ({ children }) => children;
