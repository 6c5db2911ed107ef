import type { Page } from 'playwright-core';
import type { TranslationKey } from '../../src/constants/translations';
import type { Translate } from '../../src/lib/i18n/translator';

/** Operates the preview by accessible names, so that one scene works in every language. */
export type Driver = {
  page: Page;
  translate: Translate;
  /** Presses the control whose name is the translation of `key`. */
  pressControl: (key: TranslationKey) => Promise<void>;
  /** Presses the control whose name starts with `name`. */
  pressControlByName: (name: string) => Promise<void>;
  /** Types into the field whose name joins the translations of `keys`. */
  fillField: (keys: TranslationKey[], text: string) => Promise<void>;
  scrollBy: (distance: number) => Promise<void>;
};

const CONTROL_ROLES = ['button', 'radio', 'checkbox'] as const;

export function createDriver(page: Page, translate: Translate): Driver {
  function pressMatching(name: string, suffixPattern: string): Promise<void> {
    const pattern = new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}${suffixPattern}`);
    return CONTROL_ROLES.map((role) => page.getByRole(role, { name: pattern }))
      .reduce((first, second) => first.or(second))
      .first()
      .click();
  }

  return {
    page,
    translate,
    pressControl: (key) => pressMatching(translate(key), '($|[,:] )'),
    pressControlByName: (name) => pressMatching(name, ''),
    async fillField(keys, text) {
      const field = page.getByRole('textbox', {
        name: keys.map((key) => translate(key)).join(', '),
        exact: true,
      });
      await field.fill(text);
    },
    async scrollBy(distance) {
      await page.mouse.move((page.viewportSize()?.width ?? 0) - 8, 300);
      await page.mouse.wheel(0, distance);
    },
  };
}
