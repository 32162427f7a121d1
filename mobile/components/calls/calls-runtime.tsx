export function CallsRuntime() {
  return null;
}
