export function ChatsRuntime() {
  return null;
}
