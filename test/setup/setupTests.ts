import { deleteTestDirectories } from '@test/device/testDirectories';
import { configure } from '@testing-library/react-native';

// FlashList renders the items that fit its measured size, and the test renderer has no layout.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 80 }),
}));

// Real codecs run behind the screens, on machines that may be busy.
configure({ asyncUtilTimeout: 30_000 });

// Jobs update the screen whenever their real work ends, which no act() call can enclose.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterAll(deleteTestDirectories);
