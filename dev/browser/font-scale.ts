import './font-scale.css';
import { Dimensions, type TextProps } from 'react-native';

const FONT_SCALE_KEY = 'font-scale';
// react-native-web gives each outermost Text a `dir`, and renders a nested Text inside it.
const TEXT_SELECTOR = '#root :is([dir=auto], [dir=auto] *, input, textarea)';

interface Fiber {
  return: Fiber | null;
  memoizedProps: TextProps | null;
}

export function getFontScale(): number {
  return Number(sessionStorage.getItem(FONT_SCALE_KEY) ?? 1);
}

/** react-native-web drops the scaling props, so this reads the nearest one from React's tree. */
function findTextProp<Name extends keyof TextProps>(element: HTMLElement, name: Name) {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
  for (let fiber: Fiber | null = fiberEntry?.[1]; fiber; fiber = fiber.return) {
    const value = fiber.memoizedProps?.[name];
    if (value !== undefined) return value;
  }
}

function getElementScale(element: HTMLElement): number {
  if (findTextProp(element, 'allowFontScaling') === false) return 1;
  return Math.min(getFontScale(), findTextProp(element, 'maxFontSizeMultiplier') || Infinity);
}

function shrinkToFit(element: HTMLElement): void {
  const minFraction = findTextProp(element, 'minimumFontScale') ?? 0.25;
  for (let fraction = 1; fraction >= minFraction; fraction -= 0.05) {
    element.style.setProperty('--font-scale', String(getElementScale(element) * fraction));
    if (element.scrollWidth <= element.clientWidth) return;
  }
}

function scaleAllText(): void {
  const elements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)];
  for (const element of elements) element.removeAttribute('data-scaled');
  if (getFontScale() === 1) return;

  const unscaledStyles = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });

  for (const { element, fontSize, lineHeight } of unscaledStyles) {
    element.style.setProperty('--font-scale', String(getElementScale(element)));
    element.style.setProperty('--unscaled-font-size', fontSize);
    element.style.setProperty('--unscaled-line-height', lineHeight);
    element.dataset.scaled = lineHeight === 'normal' ? 'font-size' : 'font-size line-height';
  }
  elements.filter((element) => findTextProp(element, 'adjustsFontSizeToFit')).forEach(shrinkToFit);
}

export function setFontScale(fontScale: number): void {
  if (fontScale === getFontScale()) return;
  sessionStorage.setItem(FONT_SCALE_KEY, String(fontScale));
  scaleAllText();
  window.visualViewport?.dispatchEvent(new Event('resize'));
}

/** Scales text as a phone's font size setting does. The screen tour calls `window.setFontScale`. */
export function enableFontScale(): void {
  const reportFontScale = () => {
    Dimensions.get('window').fontScale = getFontScale();
  };
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  new MutationObserver(() => {
    if (getFontScale() !== 1) scaleAllText();
  }).observe(document.body, { subtree: true, childList: true, attributeFilter: ['class'] });
  Object.assign(window, { setFontScale });
}
