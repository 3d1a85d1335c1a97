import { parseBindingApi, readBindingSource } from './bindingSource';
import { listModuleNames, type ModuleApi, type NativePlatform } from './moduleApi';
import { parseNativeApi, readNativeSource } from './nativeSource';

const PLATFORMS: NativePlatform[] = ['iOS', 'Android'];

/** Fields that TypeScript always passes and that the platform has no use for. */
const UNREAD_FIELDS: Record<NativePlatform, string[]> = {
  iOS: ['SandboxFile.mimeType', 'SandboxFile.name'],
  Android: [],
};

describe.each(listModuleNames())('%s', (moduleName) => {
  describe.each(PLATFORMS)('on %s', (platform) => {
    const bindingApi = parseBindingApi(readBindingSource(moduleName), platform);
    const nativeApi = parseNativeApi(readNativeSource(moduleName, platform));

    it('has the module name that the binding requires', () => {
      expect(nativeApi.moduleName).toMatch(/^Pixtuck/);
      expect(nativeApi.moduleName).toBe(bindingApi.moduleName);
    });

    it.each(['functions', 'constants', 'eventNames', 'eventFields', 'errorCodes'] as const)(
      'has the %s of the binding',
      (kind) => {
        expect(nativeApi[kind]).toEqual(bindingApi[kind]);
      },
    );

    it('has the record fields of the binding', () => {
      const expectedFields = bindingApi.recordFields.filter(
        (field) => !UNREAD_FIELDS[platform].includes(field),
      );

      expect(nativeApi.recordFields).toEqual(expectedFields);
    });
  });
});

// Two parsers that found nothing would agree too.
describe('the source parsers', () => {
  const expectedApi: ModuleApi = {
    moduleName: 'Sample',
    functions: ['async run/2', 'stop/1'],
    constants: ['limit'],
    eventNames: ['onStep'],
    eventFields: ['onStep.index'],
    recordFields: ['Options.width'],
    errorCodes: ['ERR_FAILED'],
  };

  it('read every kind of name from TypeScript', () => {
    const source = `
      type Code = 'ERR_FAILED';
      interface Options { width: number }
      type SampleEvents = { onStep(event: { index: number }): void };
      interface SampleModule {
        limit: number;
        run(id: string, options: Options): Promise<void>;
        stop(id: string): void;
        /** Android only. */
        vibrate(): void;
      }
      requireNativeModule<SampleModule>('Sample');`;

    expect(parseBindingApi(source, 'iOS')).toEqual(expectedApi);
  });

  it('read every kind of name from Swift', () => {
    const source = `struct Options: Record { @Field var width: Int = 0 }
      Name("Sample")
      Events("onStep")
      Constant("limit") { 1 }
      AsyncFunction("run") { (id: String, options: Options, promise: Promise) in
        sendEvent("onStep", ["index": 0])
      }
      // Function("pause") { (id: String) in }
      Function("stop") { (id: String) in throw Exception(name: "", description: "", code: "ERR_FAILED") }`;

    expect(parseNativeApi(source)).toEqual(expectedApi);
  });

  it('read every kind of name from Kotlin', () => {
    const source = `class Options(@Field val width: Int = 0) : Record
      Name("Sample")
      Events("onStep")
      Constant("limit") { 1 }
      AsyncFunction("run") Coroutine { id: String, options: Options ->
        sendEvent("onStep", mapOf("index" to 0))
      }
      Function("stop") { id: String -> throw CodedException("ERR_FAILED", "", null) }`;

    expect(parseNativeApi(source)).toEqual(expectedApi);
  });
});
