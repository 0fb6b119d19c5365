/** Builds an accessible name. It must contain the control's visible texts in order (WCAG 2.5.3). */
export function joinLabels(...texts: (string | null | undefined)[]): string {
  return texts.filter(Boolean).join(', ');
}
