import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";

/** The rules whose result depends on the theme. */
export const COLOUR_RULES = ["color-contrast", "link-in-text-block"];

export async function listAccessibilityViolations(
  page: Page,
  rulesOrTags = ["wcag2a", "wcag2aa"],
): Promise<string[]> {
  // Legacy mode saves opening a second page, which only cross-origin frames need.
  const axe = new AxeBuilder({ page })
    .setLegacyMode()
    .options({ runOnly: rulesOrTags, resultTypes: ["violations"] });
  const { violations } = await axe.analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
}
