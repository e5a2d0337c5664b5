import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const PLATFORMS = ['ios', 'android'] as const;
type Platform = (typeof PLATFORMS)[number];

/** A platform's entry in metadata.json. Paths are relative to OUTPUT_DIRECTORY. */
interface PlatformExport {
  bundle: string;
  assets: { path: string }[];
}

const PROJECT_DIRECTORY = join(__dirname, '..');
const OUTPUT_DIRECTORY = join(PROJECT_DIRECTORY, 'dist');
const ENTRY_SOURCE = '/index.ts';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|e2e)\//;
const FONT_EXTENSIONS = ['ttf', 'otf'];
// The Hermes compiler has no binary for Arm Linux.
const canCompileBytecode = !(process.platform === 'linux' && process.arch === 'arm64');

function readOutputJson<Content>(path: string): Content {
  return JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, path), 'utf8'));
}

function formatFileSize(path: string): string {
  return `${(statSync(join(OUTPUT_DIRECTORY, path)).size / 1_000_000).toFixed(2)} MB`;
}

function exportBundles(): Record<Platform, PlatformExport> {
  const exportArguments = [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(canCompileBytecode ? [] : ['--no-bytecode']),
    // As in a Gradle release build, this also moves debug information out of the bytecode.
    '--source-maps',
    '--dump-assetmap',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...exportArguments], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    // stdout only lists the exported files. Errors go to stderr.
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  return readOutputJson<{ fileMetadata: Record<Platform, PlatformExport> }>('metadata.json')
    .fileMetadata;
}

function assertNoDevelopmentSources(platform: Platform, { bundle }: PlatformExport): void {
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);
  // If the path format changed, the pattern would match nothing and the check would always pass.
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`Expected ${ENTRY_SOURCE} in the sources of ${bundle}.map`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development modules: ${developmentSources.join(', ')}`,
    );
  }
}

function printSizes(platform: Platform, { bundle, assets }: PlatformExport): void {
  const bundleFormat = canCompileBytecode ? 'Hermes bytecode' : 'JavaScript';
  console.log(`${platform}: ${formatFileSize(bundle)} of ${bundleFormat}`);
  // Exported assets are named by content hash. assetmap.json holds their original names.
  const assetMap =
    readOutputJson<Record<string, { name: string; type: string; fileHashes: string[] }>>(
      'assetmap.json',
    );
  for (const { name, type, fileHashes } of Object.values(assetMap)) {
    const asset = assets.find(({ path }) => fileHashes.some((hash) => path.endsWith(hash)));
    if (asset && FONT_EXTENSIONS.includes(type))
      console.log(`  ${name}.${type}: ${formatFileSize(asset.path)}`);
  }
}

const platformExports = exportBundles();
for (const platform of PLATFORMS) {
  assertNoDevelopmentSources(platform, platformExports[platform]);
  printSizes(platform, platformExports[platform]);
}
