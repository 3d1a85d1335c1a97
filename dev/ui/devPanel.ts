import { isScenarioActive, type Scenario, SCENARIO_LABELS, SCENARIOS, setScenarioActive } from '../scenarios';
import { showBadge } from './badge';
import { createElement } from './createElement';

const exportList = createElement('ol');

function createScenarioToggle(scenario: Scenario): HTMLElement {
  const checkbox = createElement('input', { type: 'checkbox' });
  checkbox.checked = isScenarioActive(scenario);
  checkbox.onchange = () => setScenarioActive(scenario, checkbox.checked);
  return createElement('label', {}, checkbox, SCENARIO_LABELS[scenario]);
}

const panel = createElement('details', { class: 'dev-panel' });

export function mountDevPanel(): void {
  panel.hidden = navigator.webdriver;
  panel.append(
    createElement('summary', {}, 'Preview'),
    createElement('h2', {}, 'Scenarios'),
    ...SCENARIOS.map(createScenarioToggle),
    createElement('h2', {}, 'Share into the app'),
    createElement('a', { href: '/?share=sunset.heic' }, 'One photo'),
    createElement('a', { href: '/?share=city.jpg,desert.jpg,forest.jpg' }, 'Three photos'),
    createElement('a', { href: '/?share=waves.mp4' }, 'A video'),
    createElement('h2', {}, 'Left the app'),
    exportList,
  );
  document.body.append(panel);
}

export function openDevPanel(): void {
  panel.open = true;
}

/** Lists something that a phone would have passed to Photos, the share sheet or the clipboard. */
export function recordExport(description: string): void {
  exportList.append(createElement('li', { 'data-testid': 'export-record' }, description));
  if (!panel.hidden) showBadge('Simulated: listed under Preview');
}
