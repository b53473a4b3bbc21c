import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";

export async function listAccessibilityViolations(page: Page): Promise<string[]> {
  // Legacy mode saves opening a second page, which only cross-origin frames need.
  const axe = new AxeBuilder({ page })
    .setLegacyMode()
    .options({ runOnly: ["wcag2a", "wcag2aa"], resultTypes: ["violations"] });
  const { violations } = await axe.analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
}
