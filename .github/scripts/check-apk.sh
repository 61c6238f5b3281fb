#!/usr/bin/env bash
# Fails unless an APK is signed, asks for no permission, and can run on phones with 16 KB pages.
# Android's build tools must be on the PATH.
set -euo pipefail
apk=$1

apksigner verify --print-certs "$apk"

listed=$(aapt2 dump permissions "$apk")
echo "$listed"
grep -q '^package: ' <<<"$listed"
# AndroidX defines this one for the app's own use, and it grants nothing.
if grep '^uses-permission' <<<"$listed" | grep -v '\.DYNAMIC_RECEIVER_NOT_EXPORTED_PERMISSION'; then
  echo '::error::The APK asks for a permission. Remove it in plugins/with-android-release.js.'
  exit 1
fi

# Libraries must be aligned twice: each in the archive, and each one's segments within it.
zipalign -c -P 16 4 "$apk"
libraries=$(mktemp -d)
unzip -q "$apk" 'lib/*64*/*.so' -d "$libraries"
status=0
for library in "$libraries"/lib/*/*.so; do
  least=$(readelf --program-headers --wide "$library" |
    awk '$1 == "LOAD" { print $NF }' | xargs printf '%d\n' | sort -n | head -n 1)
  if ((least < 16384)); then
    echo "::error::${library#"$libraries"/} is aligned to $least bytes, and not to 16 KB."
    status=1
  fi
done
exit "$status"
