export function createPushDouble() {
  return {};
}
