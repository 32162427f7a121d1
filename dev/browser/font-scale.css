[data-scaled~='font-size'] {
  font-size: calc(var(--unscaled-font-size) * var(--font-scale)) !important;
}
[data-scaled~='line-height'] {
  line-height: calc(var(--unscaled-line-height) * var(--font-scale)) !important;
}
