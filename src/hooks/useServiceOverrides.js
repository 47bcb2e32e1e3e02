import { useRuntime } from './useRuntime';

/** App's `serviceOverrides` prop: { paymentGateway?, membership?, pushService?, socketUrl? }. */
export const useServiceOverrides = () => useRuntime().serviceOverrides;
