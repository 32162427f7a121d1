import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { Page } from '@playwright/test';
import type { AxeResults, RunOptions } from 'axe-core';

const AXE_SOURCE = readFileSync(
  createRequire(import.meta.url).resolve('axe-core/axe.min.js'),
  'utf8',
);

const AXE_OPTIONS: RunOptions = {
  // Otherwise axe spends most of its time describing the elements that pass.
  resultTypes: ['violations'],
  selectors: false,
  // A phone's scroll views need no keyboard focus.
  rules: { 'scrollable-region-focusable': { enabled: false } },
};

export async function listSeriousViolations(page: Page): Promise<string[]> {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(AXE_SOURCE);
  const violations: AxeResults['violations'] = await page.evaluate(
    async (options) => (await window.axe.run(options)).violations,
    AXE_OPTIONS,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}
