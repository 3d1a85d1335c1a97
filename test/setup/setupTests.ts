import { deleteTestDirectories } from '@test/device/testDirectories';

afterAll(deleteTestDirectories);
