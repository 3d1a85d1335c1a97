import { deleteTestDirectories } from '@test/device/testDirectories';
import { configure } from '@testing-library/react-native';

// Real codecs run behind the screens, on machines that may be busy.
configure({ asyncUtilTimeout: 30_000 });

// Jobs update the screen whenever their real work ends, which no act() call can enclose.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterAll(deleteTestDirectories);
