import path from "node:path";
import { expect } from "@playwright/test";
import { test } from "./fixtures.js";
import { listInaccessibleControls, reserveKeyboardSpace, scaleText } from "./pageScripts.js";

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, "../output/screenshots");
const SETTLE_DELAY_MS = 700;
const KEYBOARD_HEIGHT = 260;

const PROFILES = {
  light: {},
  dark: {
    colorScheme: "dark",
    viewport: { width: 430, height: 932 },
    insets: { top: 59, bottom: 34 },
  },
  "italian-small": {
    language: "it",
    viewport: { width: 360, height: 640 },
    insets: { top: 24, bottom: 0 },
  },
  "italian-large-text": { language: "it", fontScale: 1.5 },
};

/**
 * Defines the screenshot `name` in every profile. `arrange` brings the phone to the state, and returns
 * a locator that is visible once the state is reached.
 * @param {{ signIn?: "google" | "apple", hasKeyboard?: boolean }} options and those of `startPhone`
 */
export function defineScene(name, { signIn, hasKeyboard, ...phoneOptions }, arrange) {
  for (const [profileName, profile] of Object.entries(PROFILES)) {
    test(`${name} @${profileName}`, async ({ startPhone }) => {
      const phone = await startPhone({ ...phoneOptions, profile });
      if (signIn) await phone.signIn(signIn);

      const marker = await arrange(phone);
      await expect(marker).toBeVisible();
      await phone.page.waitForTimeout(SETTLE_DELAY_MS);
      // The refetch that follows the socket's opening can show a skeleton for a moment.
      await expect(marker).toBeVisible();

      if (hasKeyboard) {
        await phone.page.evaluate(reserveKeyboardSpace, KEYBOARD_HEIGHT);
        await phone.page.waitForTimeout(SETTLE_DELAY_MS);
      }
      if (profile.fontScale) {
        await phone.page.evaluate(scaleText, profile.fontScale);
        await phone.page.waitForTimeout(SETTLE_DELAY_MS);
      }
      await phone.page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, profileName, `${name}.png`),
      });
      expect(await phone.page.evaluate(listInaccessibleControls)).toEqual([]);
    });
  }
}
