import { renderApp } from '@test/support/renderApp';

const TOOL_LIBRARIES = ['@cantoo/pdf-lib', 'exifreader', 'gifenc', 'jsqr', 'qrcode', 'utif2'];

it('evaluates no tool library at launch', async () => {
  const loadedLibraries = [];
  for (const name of TOOL_LIBRARIES) jest.doMock(name, () => loadedLibraries.push(name));
  await renderApp();
  expect(loadedLibraries).toEqual([]);
});
