export function startTeamReplies() {
  return { stop() {} };
}
