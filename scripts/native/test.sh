#!/usr/bin/env bash
# Checks the native code as far as possible without the iOS and Android SDKs.
# docs/native.md lists the tools that must be on PATH.
set -euo pipefail
cd "$(dirname "$0")/../.."

vectors=test/vectors/counter.json
gson_jar=${GSON_JAR:-/usr/share/java/gson.jar}
swift_directories=(ios/Dettoscope ios/DebtWidget ios/Shared test/native/swift)

for tool in swiftc swift-format kotlin kotlinc ktlint; do
  command -v "$tool" >/dev/null || { echo "$tool is not on PATH: see docs/native.md." >&2; exit 1; }
done
[[ -f $gson_jar ]] || { echo "$gson_jar does not exist: set GSON_JAR." >&2; exit 1; }

output_directory=$(mktemp -d)
trap 'rm -rf "$output_directory"' EXIT
mkdir "$output_directory"/{swift,kotlin}-storage

echo "Codegen"
npx react-native codegen --platform all --outputPath "$output_directory/codegen" >/dev/null
npx tsx scripts/native/checkModuleSignatures.ts "$output_directory/codegen"

echo "Swift syntax and lint"
find "${swift_directories[@]}" -name '*.swift' -print0 |
  xargs -0 swiftc -parse -parse-as-library -diagnostic-style llvm -module-name SyntaxCheck
swift-format lint --strict --recursive "${swift_directories[@]}"

echo "Swift vectors"
swiftc -warnings-as-errors ios/Shared/Counter/*.swift test/native/swift/*.swift \
  -o "$output_directory/vector-runner"
"$output_directory/vector-runner" "$vectors" "$output_directory/swift-storage"

echo "Kotlin syntax and lint"
ktlint --relative 'android/app/src/**/*.kt' 'test/native/kotlin/*.kt'

echo "Kotlin vectors"
kotlinc -Werror -classpath "$gson_jar" -d "$output_directory/vector-runner.jar" \
  android/app/src/main/java/fr/dettoscope/app/counter test/native/kotlin
kotlin -classpath "$output_directory/vector-runner.jar:$gson_jar" VectorRunnerKt \
  "$vectors" "$output_directory/kotlin-storage"
