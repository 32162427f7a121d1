[data-scaled~='font-size'] {
  font-size: calc(var(--unscaled-font-size) * var(--font-scale)) !important;
  /* A phone breaks a word that is wider than its container. */
  overflow-wrap: anywhere;
}
[data-scaled~='line-height'] {
  line-height: calc(var(--unscaled-line-height) * var(--font-scale)) !important;
}
