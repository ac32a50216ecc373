import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Runs axe on the current screen in the dark scheme and then in the light one. */
export async function expectAccessible(page) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    // Media query listeners run just before the next frame.
    await page.evaluate(() => new Promise(requestAnimationFrame));
    // Legacy mode skips the extra page that axe opens for cross-origin frames, which the app lacks.
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .analyze();
    const summaries = violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
    );
    expect(summaries, `axe violations in the ${colorScheme} scheme`).toEqual([]);
  }
}
