const THEME_SELECTOR = /^:root:where\(\.(light|dark), \.\1 \*\)$/;

function widenThemeSelectors(rules: CSSRuleList): void {
  for (const rule of Array.from(rules)) {
    if (rule instanceof CSSLayerBlockRule) widenThemeSelectors(rule.cssRules);
    if (rule instanceof CSSStyleRule && THEME_SELECTOR.test(rule.selectorText)) {
      rule.selectorText = rule.selectorText.replace(THEME_SELECTOR, '.$1');
    }
  }
}

/** In a browser, Uniwind's ScopedTheme applies only the first palette, which is heroui-native's. */
export function enableScopedThemes(): void {
  for (const sheet of Array.from(document.styleSheets)) widenThemeSelectors(sheet.cssRules);
}
