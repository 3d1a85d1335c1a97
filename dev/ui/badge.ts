import { createElement } from './createElement';

const BADGE_DURATION_MS = 5000;

/** Shows `text` briefly at the top edge of the page, in place of the previous badge. */
export function showBadge(text: string): void {
  document.querySelector('.preview-badge')?.remove();
  const badge = createElement('div', { class: 'preview-badge', 'data-testid': 'preview-badge' }, text);
  document.body.append(badge);
  setTimeout(() => badge.remove(), BADGE_DURATION_MS);
}
