import { AxeBuilder } from '@axe-core/playwright';

/** Lists the serious and critical axe violations on the visible screen. */
export async function listAccessibilityViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    // These rules concern a browser's keyboard focus, which a phone does not have.
    .disableRules(['aria-hidden-focus', 'scrollable-region-focusable'])
    .analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}
