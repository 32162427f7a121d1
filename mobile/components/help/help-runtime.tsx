export function HelpRuntime() {
  return null;
}
