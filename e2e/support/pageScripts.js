// These functions run in the page.

/** A browser has no font scale, so this enlarges what a phone would: all text but icons, tabs and pins. */
export function scaleText(fontScale) {
  const elements = [...document.querySelectorAll("[dir=auto], [dir=auto] span, input")].filter(
    (element) => !element.closest("[role=tablist], [aria-hidden=true], [style*=max-content]"),
  );
  const styles = elements.map((element) =>
    ["fontSize", "lineHeight"].map((name) => parseFloat(getComputedStyle(element)[name])),
  );
  elements.forEach((element, index) => {
    const [fontSize, lineHeight] = styles[index];
    // The amount field, which is the only text this large, does not scale.
    if (fontSize > 36) return;
    Object.assign(element.style, {
      fontSize: `${fontSize * fontScale}px`,
      lineHeight: `${lineHeight * fontScale}px`,
    });
  });
}

/** A browser shows no keyboard, so this takes its height from the app. */
export function reserveKeyboardSpace(height) {
  Object.assign(document.querySelector("#root").style, {
    height: `calc(100% - ${height}px)`,
    overflow: "clip",
  });
  document.body.style.background = "#d2d5dd";
  if (!document.activeElement.closest("[aria-modal]")) {
    document.activeElement.scrollIntoView({ block: "center" });
  }
}

/** Lists the controls that have no name, or are smaller than a 44-point touch target. Pins are exempt. */
export function listInaccessibleControls() {
  const roles = ["button", "link", "tab", "radio", "checkbox", "switch", "slider"];
  return [...document.querySelectorAll(`input, ${roles.map((role) => `[role=${role}]`)}`)]
    .filter(
      (control) =>
        control.checkVisibility() && !control.closest("[aria-hidden=true], [style*=max-content]"),
    )
    .filter((control) => {
      const hasName = control.ariaLabel || /[\p{L}\p{N}]/u.test(control.textContent);
      return !hasName || Math.min(control.offsetWidth, control.offsetHeight) < 44;
    })
    .map(
      (control) =>
        `${control.ariaLabel ?? control.textContent}: ${control.offsetWidth}×${control.offsetHeight}`,
    );
}
