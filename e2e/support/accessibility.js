/** Runs in the page. Describes each control that lacks a role, a label or a 44-point target. */
export function listInaccessibleControls() {
  const MIN_TARGET_SIZE = 44;
  const CONTROL_SELECTOR = 'button, input, textarea, [tabindex="0"], [role=slider]';

  function findDefect(control) {
    if (control.tagName === 'DIV' && !control.role) return 'has no role';
    if (!control.ariaLabel) return 'has no label';
    const targetSize = Math.min(control.offsetWidth, control.offsetHeight);
    return targetSize < MIN_TARGET_SIZE ? `has a target of ${targetSize} points` : null;
  }

  return [...document.querySelectorAll(CONTROL_SELECTOR)]
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
    .filter(findDefect)
    .map((control) => `"${control.ariaLabel ?? control.textContent}" ${findDefect(control)}`);
}
