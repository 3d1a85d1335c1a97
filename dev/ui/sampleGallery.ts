import type { PickRequest } from '@/domain/device/exchange';

import { getSampleUri, SAMPLE_NAMES, type SampleName } from '../samples';
import { createElement } from './createElement';

function createTile(sampleName: SampleName): HTMLButtonElement {
  const [baseName, extension = ''] = sampleName.split('.');
  return createElement(
    'button',
    { 'data-testid': `sample-${sampleName}`, 'aria-label': sampleName },
    createElement('img', { src: getSampleUri(`thumbnails/${baseName}.jpg`), alt: '' }),
    createElement('span', { class: 'sample-format' }, extension),
  );
}

/** Resolves with the samples in the order of selection, or with none on cancel. A single selection needs no Done. */
export function showSampleGallery({ mediaKinds, maxCount }: PickRequest): Promise<SampleName[]> {
  let selectedNames: SampleName[] = [];
  const tiles = new Map(
    SAMPLE_NAMES.filter((name) => mediaKinds.includes(name.endsWith('.mp4') ? 'video' : 'image')).map(
      (name) => [name, createTile(name)],
    ),
  );
  const cancelButton = createElement('button', { 'data-testid': 'sample-cancel' }, 'Cancel');
  const doneButton = createElement('button', { 'data-testid': 'sample-done', disabled: '' }, 'Done');
  doneButton.hidden = maxCount === 1;
  const title = createElement(
    'div',
    {},
    createElement('strong', {}, 'Samples'),
    createElement('small', {}, maxCount === 1 ? 'Choose one' : `Choose up to ${maxCount}`),
  );
  const dialog = createElement(
    'dialog',
    { class: 'sample-gallery', 'data-testid': 'sample-gallery', 'aria-label': 'Samples' },
    createElement('header', {}, cancelButton, title, doneButton),
    createElement('div', { class: 'sample-grid' }, ...tiles.values()),
  );

  function toggleSample(sampleName: SampleName): void {
    selectedNames = selectedNames.includes(sampleName)
      ? selectedNames.filter((name) => name !== sampleName)
      : [...selectedNames, sampleName].slice(0, maxCount);
    for (const [name, tile] of tiles) {
      tile.ariaPressed = String(selectedNames.includes(name));
      tile.dataset.selectionNumber = String(selectedNames.indexOf(name) + 1);
    }
    doneButton.disabled = selectedNames.length === 0;
    if (maxCount === 1) dialog.close('done');
  }

  for (const [name, tile] of tiles) tile.onclick = () => toggleSample(name);
  cancelButton.onclick = () => dialog.close();
  doneButton.onclick = () => dialog.close('done');
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue === 'done' ? selectedNames : []);
    };
  });
}
