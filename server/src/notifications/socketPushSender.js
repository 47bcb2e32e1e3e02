export function createSocketPushSender() {}
