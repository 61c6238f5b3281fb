#!/usr/bin/env bash
# Checks all of modules/reel-media that can be checked without Android's or Apple's SDK.
#   check-native.sh              lints, parses, compiles and tests
#   check-native.sh if-changed   the same, unless these very files have passed before
#   check-native.sh lint-kotlin  only lints Kotlin; add --format to mend what it can
# Needs Java 17, Maven and ffmpeg. Without swiftc on the PATH it needs root on Debian or Ubuntu, and
# installs Debian 13's Swift into a chroot of about 3 GB. Tools are kept in $NATIVE_TOOLS.
set -euo pipefail
cd "$(dirname "$0")/.."

tools=${NATIVE_TOOLS:-${XDG_CACHE_HOME:-$HOME/.cache}/volleyreel-tools}
module=$PWD/modules/reel-media
build=$PWD/.cache/native
passed=$module/checks/passed.txt
mkdir -p "$tools" "$build"

# Prints the class path of one profile of the pom, and fetches it the first time.
class_path() {
  local list
  list=$tools/$1-$(cksum <"$module/checks/pom.xml" | cut -d' ' -f1).txt
  [[ -s $list ]] || mvn -q -B -f "$module/checks/pom.xml" -P "$1" \
    dependency:build-classpath -Dmdep.outputFile="$list" >&2
  cat "$list"
}

lint_kotlin() {
  local linter
  linter=$(class_path linter)
  (cd "$module" && java -XX:TieredStopAtLevel=1 -jar "$linter" --relative "$@" \
    'android/src/**/*.kt' 'checks/*.kt')
}

compile_kotlin() {
  local compiler libraries
  compiler=$(class_path compiler)
  libraries=$(class_path libraries)
  rm -rf "$build/classes"
  java -XX:TieredStopAtLevel=1 -cp "$compiler" org.jetbrains.kotlin.cli.jvm.K2JVMCompiler \
    -Werror -no-stdlib -no-reflect -jvm-target 17 -cp "$libraries" -d "$build/classes" \
    "$module/android/src/main/java/app/volleyreel/media/portable" "$module/checks/Harness.kt"
  launcher kotlin java -cp "$libraries:$build/classes" HarnessKt
}

# Sets `root` to where Swift's files are, and `in_root` to what runs a command there.
find_swift() {
  root=
  in_root=(env)
  if command -v swiftc >/dev/null; then return; fi
  root=$tools/swift
  in_root=(unshare --pid --fork --root="$root" --mount-proc)
  if [[ -L $root/usr/bin/swiftc ]]; then return; fi
  if ((EUID != 0)); then
    echo 'Install Swift from swift.org, or run this as root to have it installed in a chroot.' >&2
    exit 1
  fi
  command -v debootstrap >/dev/null || { apt-get update && apt-get install -y debootstrap; }
  debootstrap --variant=minbase trixie "$root" http://deb.debian.org/debian
  cp /etc/resolv.conf /etc/hosts "$root/etc/"
  chroot "$root" sh -c 'apt-get update &&
    apt-get install -y --no-install-recommends swiftlang swiftlang-dev g++'
}

compile_swift() {
  find_swift
  local work=$build/swift
  rm -rf "${root}${work:?}"
  mkdir -p "$root$work"
  cp "$module"/ios/*.swift "$module"/ios/Portable/*.swift "$module/checks/main.swift" "$root$work"
  local all=() portable=()
  for file in "$module"/ios/*.swift; do all+=("$work/${file##*/}"); done
  for file in "$module"/ios/Portable/*.swift; do portable+=("$work/${file##*/}"); done
  "${in_root[@]}" swiftc -frontend -parse -swift-version 5 "${all[@]}"
  "${in_root[@]}" swiftc -O -wmo -swift-version 5 -warnings-as-errors \
    "${portable[@]}" "$work/main.swift" -o "$work/harness"
  launcher swift "${in_root[@]}" "$work/harness"
}

# Writes the script by which the tests start one language's harness.
launcher() {
  printf '#!/usr/bin/env bash\nexec%s\n' "$(printf ' %q' "${@:2}")" >"$build/$1-harness"
  chmod +x "$build/$1-harness"
}

# One checksum of the module, its interface and this script. It is committed once they have passed.
checksum() {
  find modules/reel-media src/media/phone/binding.ts scripts/check-native.sh -type f \
    ! -path '*/android/build/*' ! -path '*/node_modules/*' ! -name '.*' ! -name "${passed##*/}" |
    LC_ALL=C sort | xargs cksum | cksum
}

if [[ ${1:-} == if-changed && $(checksum) == "$(cat "$passed")" ]]; then
  echo 'The Kotlin and the Swift have not changed since their checks passed.'
  exit
fi
if [[ ${1:-} == lint-kotlin ]]; then
  lint_kotlin "${@:2}"
  exit
fi
echo 'Linting Kotlin'
lint_kotlin
echo 'Compiling the portable Kotlin'
compile_kotlin
echo 'Parsing all Swift, and compiling the portable Swift'
compile_swift
npx vitest run --config "$module/checks/vitest.config.mts"
checksum >"$passed"
