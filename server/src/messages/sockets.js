export function registerSocketHandlers() {}
