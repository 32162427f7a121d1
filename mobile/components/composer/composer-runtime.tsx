export function ComposerRuntime() {
  return null;
}
