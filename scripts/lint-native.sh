#!/usr/bin/env bash
# Checks the syntax, style and network use of the Swift and Kotlin sources. It does not type-check them.
set -euo pipefail
cd "$(dirname "$0")/.."

for tool in swiftc swift-format ktlint; do
  command -v "$tool" >/dev/null || { echo "$tool is not on PATH." >&2; exit 1; }
done

node scripts/lintNativeNetwork.js modules
for module_directory in modules/*/; do
  find "${module_directory}ios" -name '*.swift' -exec swiftc -parse {} +
done
swift-format lint --strict --recursive modules
ktlint --relative 'modules/**/*.kt' '!modules/*/android/build/**'
