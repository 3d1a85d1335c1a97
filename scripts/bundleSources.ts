const NATIVE_DEVICE_PATH = 'src/device/createNativeDevice.ts';
const DEVELOPMENT_PATH_PATTERN = /^(dev|test|bench)\/|^(app|src)\/.*\.test\.tsx?$/;

/** A source map lists a module by its absolute path, or by its path from the project with a leading slash. */
function toProjectPath(source: string, projectDirectory: string): string {
  const relativePath = source.startsWith(projectDirectory) ? source.slice(projectDirectory.length) : source;
  return relativePath.replaceAll('\\', '/').replace(/^\//, '');
}

/** Throws unless `sources`, from a bundle's source map, has the native adapters and no development module. */
export function assertProductionSources(sources: string[], projectDirectory: string): void {
  const projectPaths = sources.map((source) => toProjectPath(source, projectDirectory));
  // This also fails when the paths change their form, which would make the next check pass on anything.
  if (!projectPaths.includes(NATIVE_DEVICE_PATH)) throw new Error(`The bundle lacks ${NATIVE_DEVICE_PATH}`);
  const developmentPaths = projectPaths.filter((projectPath) => DEVELOPMENT_PATH_PATTERN.test(projectPath));
  if (developmentPaths.length > 0) {
    throw new Error(`The bundle holds development modules: ${developmentPaths.join(', ')}`);
  }
}
