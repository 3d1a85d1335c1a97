// jest-expo's stand-in for this native module predates its player class.
jest.mock('expo-video/build/NativeVideoModule', () => ({
  __esModule: true,
  default: { VideoPlayer: jest.requireActual('@test/device/FakeVideoPlayer').FakeVideoPlayer },
}));
