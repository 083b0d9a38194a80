/** Runs in the page. Returns a line for each visible control that has no name or a target under 44 points. */
export function findControlFaults(minTargetSize) {
  const selector =
    'button, input, textarea, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab]';
  return [...document.querySelectorAll(selector)]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
    .flatMap((element) => {
      const name = element.getAttribute('aria-label') ?? element.textContent;
      const { offsetWidth: width, offsetHeight: height } = element;
      if (!name) return [`a ${width}x${height} control has no name`];
      return Math.min(width, height) < minTargetSize ? [`"${name}" is ${width}x${height}`] : [];
    });
}
